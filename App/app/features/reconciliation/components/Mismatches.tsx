import { type Flag, LIMITS, type ReconciliationPreview } from '@haulbook/data';

import { type Action, dialogs, Group, Row, Text } from '@app/components';
import { useOpenRecord } from '@app/features/outstanding';
import { useCan } from '@app/features/session';

import { useMend } from '../hooks/useMend';
import type { Period } from '../hooks/usePeriod';

import { ShortList } from './ShortList';

interface Props extends Pick<Period, 'notes' | 'addNotes'> {
  preview: ReconciliationPreview;
}

export function Mismatches({ preview: { flags }, notes, addNotes }: Props) {
  const openRecord = useOpenRecord();
  const canBill = useCan('bill');
  const mendOf = useMend();
  const open = flags.filter(({ id }) => !notes[id]);

  async function accept(chosen: Flag[], title: string, message: string) {
    const note = await dialogs.prompt({
      title,
      message,
      label: 'Note, kept with the period',
      confirmLabel: 'Accept',
      maxLength: LIMITS.noteLength,
    });
    if (note) addNotes(Object.fromEntries(chosen.map(({ id }) => [id, note])));
  }

  function actionsFor(flag: Flag): Action[] {
    const actions = notes[flag.id]
      ? [{ label: 'Undo', onPress: () => addNotes({ [flag.id]: undefined }) }]
      : [
          mendOf(flag),
          {
            label: 'Accept',
            onPress: () => accept([flag], flag.title, flag.detail),
          },
        ].filter(action => action !== undefined);
    return actions.map(action => ({
      ...action,
      accessibilityLabel: `${action.label}: ${flag.title}`,
    }));
  }

  return (
    <Group
      title="Mismatches"
      action={
        canBill &&
        open.length > 2 && {
          label: 'Accept with one note',
          onPress: () =>
            accept(
              open,
              `Accept ${open.length} mismatches?`,
              'They stay as they are, and all get the same note.',
            ),
        }
      }
    >
      <ShortList
        items={[...open, ...flags.filter(({ id }) => notes[id])]}
        empty="No mismatches"
        renderItem={flag => (
          <Row
            key={flag.id}
            icon={notes[flag.id] ? 'flag-checkered' : 'flag'}
            iconTone={notes[flag.id] ? 'success' : 'warning'}
            title={flag.title}
            subtitle={flag.detail}
            actions={canBill ? actionsFor(flag) : undefined}
            onPress={() => openRecord(flag)}
          >
            {notes[flag.id] && (
              <Text variant="caption" tone="success">
                Accepted: {notes[flag.id]}
              </Text>
            )}
          </Row>
        )}
      />
    </Group>
  );
}
