import type { ComponentProps } from 'react';

import { type Cargo, countOf, formatCargo } from '@haulbook/data';

import { Footer, Stack, useFormat } from '@app/components';
import { useIsWide } from '@app/theme';

interface Props extends Pick<
  ComponentProps<typeof Footer>,
  'action' | 'secondaryAction'
> {
  cargo: Cargo;
  /** Follows the count, such as "saving…". */
  remark?: string | false;
}

export function CargoFooter({ cargo, remark, ...actions }: Props) {
  const count = countOf(cargo.shipmentIds.length, 'shipment');
  const totals = {
    label: remark ? `${count} · ${remark}` : count,
    value: formatCargo(cargo, useFormat()),
  };
  if (useIsWide() || !actions.secondaryAction) {
    return <Footer {...totals} {...actions} />;
  }
  // A phone has no room for two buttons beside the totals.
  return (
    <Stack gap="s">
      <Footer {...totals} />
      <Footer {...actions} />
    </Stack>
  );
}
