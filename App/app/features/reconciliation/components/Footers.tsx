import {
  countOf,
  isPositive,
  type Payment,
  type ReconciliationPreview,
  subtractMoney,
} from '@haulbook/data';

import { Footer, useFormat } from '@app/components';
import { useCan } from '@app/features/session';
import { useIsWide } from '@app/theme';

import type { Matching } from '../hooks/useMatching';
import type { Period } from '../hooks/usePeriod';

export function MatchFooter({
  payment,
  matching,
}: {
  payment: Payment;
  matching: Matching;
}) {
  const { money } = useFormat();
  const { total, match, cancel } = matching;
  return (
    <Footer
      label={`${money(subtractMoney(payment.unallocated, total))} left`}
      value={money(total)}
      secondaryAction={{ label: 'Cancel', onPress: cancel }}
      action={{ label: 'Match', disabled: !isPositive(total), onPress: match }}
    />
  );
}

export function PeriodFooter({
  preview,
  period,
}: {
  preview: ReconciliationPreview;
  period: Period;
}) {
  const { shortDate } = useFormat();
  const canBill = useCan('bill');
  const isWide = useIsWide();
  const { closedThrough, suggestions } = preview;
  const { openFlagCount, isOpen } = period;
  const work = [
    isWide &&
      suggestions.length > 0 &&
      `${countOf(suggestions.length, 'payment')} to match`,
    openFlagCount > 0 && countOf(openFlagCount, 'mismatch', 'mismatches'),
  ].filter(Boolean);
  return (
    <Footer
      label={
        closedThrough
          ? `Reconciled up to ${shortDate(closedThrough)}`
          : 'No period closed yet'
      }
      value={work.join(' · ') || (isOpen ? 'Ready to close' : 'Up to date')}
      action={
        canBill && {
          label: isWide ? 'Mark period reconciled' : 'Reconcile',
          disabled: !isOpen || openFlagCount > 0,
          onPress: period.close,
        }
      }
    />
  );
}
