import { memo, useState } from 'react';

import {
  cargoOf,
  type Checklist,
  type ChecklistItem,
  isLocalSheet,
  whyNotOnSheet,
} from '@haulbook/data';

import {
  dialogs,
  Group,
  ListScreen,
  type LoadState,
  Row,
  UnsavedGuard,
} from '@app/components';
import { CargoFooter, CargoRow, ScanPanel } from '@app/features/dock';
import { useAppNavigation } from '@app/navigation';

import { useSheetActions } from '../hooks/useSheetActions';
import { useSheetHeading } from '../hooks/useSheetHeading';
import { useSheetScan } from '../hooks/useSheetScan';
import type { Ticks } from '../hooks/useTicks';

import { FailedTicks } from './FailedTicks';

interface RowProps {
  item: ChecklistItem;
  isTicked: boolean;
  legTo: string;
  tick: Ticks['tick'];
}

const TickRow = memo(({ item, isTicked, legTo, tick }: RowProps) => (
  <CargoRow
    shipment={item}
    legTo={legTo}
    checked={isTicked}
    onPress={() => tick({ items: [item], on: !isTicked })}
  />
));

interface Props {
  checklist: Checklist;
  state: LoadState;
  ticks: Ticks;
}

/** The loader's checklist. */
export function OpenSheet({ checklist, state, ticks }: Props) {
  const { sheet } = checklist;
  const navigation = useAppNavigation();
  const { items, tickedIds, tick } = ticks;
  const ticked = items.filter(item => tickedIds.has(item.id));
  const [via, setVia] = useState(
    ticked.some(item => item.destBranchId !== sheet.destBranchId),
  );
  const scan = useSheetScan(sheet, ticks, via);
  const { finalise, transfer, remove } = useSheetActions(sheet);

  const shown = items.filter(
    item => tickedIds.has(item.id) || !whyNotOnSheet(item, sheet, { via }),
  );
  const unticked = shown.filter(item => !tickedIds.has(item.id));
  const isLocal = isLocalSheet(sheet);

  const onceSaved = (step: typeof finalise) => async () => {
    if (await ticks.settled()) return step(unticked);
    await dialogs.alert({
      title: 'Some ticks weren’t saved',
      message: ticks.isHeld
        ? 'Keep this sheet open. They are sent as soon as there is a connection.'
        : 'Deal with the message above the list first.',
    });
  };
  const finaliseAction = { label: 'Finalise', onPress: onceSaved(finalise) };

  return (
    <ListScreen
      {...useSheetHeading(sheet, ticks.settled)}
      state={state}
      menu={[
        {
          label: 'Edit sheet',
          onPress: () => navigation.navigate('SheetForm', { id: sheet.id }),
        },
        !isLocal && {
          label: via
            ? 'Hide freight bound further'
            : 'Show freight bound further',
          onPress: () => setVia(!via),
        },
        ticked.length > 0 && {
          label: 'Untick all',
          onPress: () => tick({ items: ticked, on: false }),
        },
        { label: 'Delete sheet', destructive: true, onPress: remove },
      ]}
      pinned={
        <>
          <ScanPanel {...scan} />
          <FailedTicks ticks={ticks} />
        </>
      }
      items={shown}
      keyOf={item => item.id}
      renderItem={item => (
        <TickRow
          item={item}
          isTicked={tickedIds.has(item.id)}
          legTo={sheet.destBranchId}
          tick={tick}
        />
      )}
      listTitle={`${sheet.number} · ${ticked.length} of ${shown.length} loaded`}
      listAction={
        unticked.length > 0 && {
          label: 'Select all',
          onPress: () => tick({ items: unticked, on: true }),
        }
      }
      empty={{
        icon: 'package-variant-closed',
        title: `Nothing is waiting for ${sheet.destCode}`,
        message: `Shipments show here once they are picked up or received at ${sheet.branchCode}.`,
      }}
      after={
        !isLocal && (
          <Group>
            <Row
              title="Via this branch"
              subtitle={`Include freight bound beyond ${sheet.destCode}`}
              toggle={{ value: via, onChange: setVia }}
            />
          </Group>
        )
      }
      footer={
        <CargoFooter
          cargo={cargoOf(ticked)}
          remark={
            ticks.isSaving && (ticks.isHeld ? 'waiting to sync' : 'saving…')
          }
          secondaryAction={isLocal && finaliseAction}
          action={
            isLocal
              ? { label: 'Local transfer', onPress: onceSaved(transfer) }
              : finaliseAction
          }
        />
      }
    >
      {(ticks.isSaving || ticks.failures.length > 0) && <UnsavedGuard />}
    </ListScreen>
  );
}
