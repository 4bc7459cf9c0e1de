import { countOf, type Day, daysOverdue, type Money } from '@haulbook/data';

import { Text, useFormat } from '@app/components';

/** "Due 19 Jan", or "6 days overdue" in red. It goes inside a row's subtitle. */
export function DueText(document: { dueDate: Day; balance: Money }) {
  const format = useFormat();
  const days = daysOverdue(document, format.today);
  return (
    <Text variant="caption" tone={days > 0 ? 'danger' : 'muted'}>
      {days > 0
        ? `${countOf(days, 'day')} overdue`
        : `Due ${format.shortDate(document.dueDate)}`}
    </Text>
  );
}
