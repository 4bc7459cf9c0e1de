import { formatCargo, type LoadingSheet } from '@haulbook/data';

import { Row, type RowProps, useFormat } from '@app/components';

export function SheetRow({
  sheet,
  ...row
}: { sheet: LoadingSheet } & Partial<RowProps>) {
  return (
    <Row
      title={`${sheet.branchCode} → ${sheet.destCode} · ${sheet.vehicleNo}`}
      subtitle={`${sheet.number} · ${formatCargo(sheet, useFormat())}`}
      {...row}
    />
  );
}
