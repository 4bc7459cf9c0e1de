import { formatCargo, type LoadingSheet } from '@haulbook/data';

import { dotted, Row, type RowProps, useFormat } from '@app/components';

import { routeOf } from '../wording';

export function SheetRow({
  sheet,
  ...row
}: { sheet: LoadingSheet } & Partial<RowProps>) {
  return (
    <Row
      title={dotted(routeOf(sheet.branchCode, sheet.destCode), sheet.number)}
      subtitle={dotted(sheet.vehicleNo, formatCargo(sheet, useFormat()))}
      {...row}
    />
  );
}
