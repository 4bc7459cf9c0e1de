import { countOf, type Suggestion } from '@haulbook/data';

import { useAction } from '@app/api';
import { dialogs, Group, Row, Text, useFormat } from '@app/components';
import { useCan } from '@app/features/session';
import { useIsWide } from '@app/theme';

import { ShortList } from './ShortList';

const MOST_NAMED = 5;

function numbersOf({ allocations }: Suggestion) {
  const named = allocations.slice(0, MOST_NAMED).map(({ number }) => number);
  const others = allocations.length - named.length;
  return [...named, ...(others ? [`${others} more`] : [])].join(' + ');
}

export function Suggestions({ suggestions }: { suggestions: Suggestion[] }) {
  const { money } = useFormat();
  const canBill = useCan('bill');
  const isWide = useIsWide();
  const matchPayments = useAction('matchPayments');

  async function accept(chosen: Suggestion[]) {
    const matches = chosen.map(({ paymentId, allocations }) => ({
      paymentId,
      allocations,
    }));
    await matchPayments({ body: { matches } });
    dialogs.toast(`Matched ${countOf(chosen.length, 'payment')}`);
  }

  async function acceptAll() {
    const guesses = suggestions.filter(({ rule }) => rule === 'OLDEST').length;
    const isSure =
      guesses === 0 ||
      (await dialogs.confirm({
        title: `Match ${suggestions.length} payments?`,
        message: `For ${guesses} of them neither the reference nor the amount matches, so the oldest is paid first.`,
        confirmLabel: 'Match all',
      }));
    if (isSure) await accept(suggestions);
  }

  return (
    <Group
      title="Suggested matches"
      action={
        canBill &&
        suggestions.length > 1 && {
          label:
            suggestions.length === 2
              ? 'Accept both'
              : `Accept all ${suggestions.length}`,
          onPress: acceptAll,
        }
      }
    >
      <ShortList
        items={suggestions}
        empty="Nothing to suggest"
        renderItem={suggestion => (
          <Row
            key={suggestion.paymentId}
            title={
              <>
                {money(suggestion.amount)} →
                {isWide || suggestion.allocations.length === 1 ? ' ' : '\n'}
                <Text mono>{numbersOf(suggestion)}</Text>
              </>
            }
            subtitle={`${suggestion.partyName} · ${suggestion.reason}`}
            actions={[
              canBill && {
                label: 'Match',
                accessibilityLabel: `Match ${money(suggestion.amount)} to ${numbersOf(suggestion)}`,
                onPress: () => accept([suggestion]),
              },
            ]}
          />
        )}
      />
    </Group>
  );
}
