import type { LoadingSheet } from '@haulbook/data';

import { Group, type LoadState, Row } from '@app/components';
import { SheetRow } from '@app/features/dock';

interface Props {
  sheets: LoadingSheet[];
  chosen: LoadingSheet[];
  onChange: (chosen: LoadingSheet[]) => void;
  state: LoadState;
  error?: string;
}

const onSameRoute = (a: LoadingSheet, b: LoadingSheet) =>
  a.branchId === b.branchId && a.destBranchId === b.destBranchId;

/** The first sheet ticked sets the route, and those of other routes then dim. */
export function SheetChoices({
  sheets,
  chosen,
  onChange,
  state,
  error,
}: Props) {
  const [lead] = chosen;
  return (
    <Group
      title="Final loading sheets"
      footer={state.error ?? 'A manifest’s sheets share one route.'}
    >
      {sheets.length === 0 && (
        <Row
          dimmed
          title={state.isLoading ? 'Loading…' : 'None is waiting'}
          subtitle={!state.isLoading && 'Finalise a sheet under Loading first.'}
          error={error}
        />
      )}
      {sheets.map((sheet, index) => {
        const others = chosen.filter(({ id }) => id !== sheet.id);
        const isChosen = others.length < chosen.length;
        return (
          <SheetRow
            key={sheet.id}
            sheet={sheet}
            checked={isChosen}
            disabled={lead && !onSameRoute(lead, sheet)}
            onPress={() => onChange(isChosen ? others : [...chosen, sheet])}
            error={index === sheets.length - 1 ? error : undefined}
          />
        );
      })}
    </Group>
  );
}
