import { type Day, isPositive, type Money } from '@haulbook/data';

import { Row, useFormat } from '@app/components';

import { DocumentPill, type Standing } from './DocumentPill';
import { DueText } from './DueText';

interface Props {
  document: Standing;
  number: string | null;
  partyName: string;
  date: Day | null;
  total: Money;
  onPress: () => void;
}

/** An invoice or a bill in a list. */
export function DocumentRow({
  document: { status, dueDate, balance },
  number,
  partyName,
  date,
  total,
  onPress,
}: Props) {
  const format = useFormat();
  return (
    <Row
      mono={number !== null}
      title={number ?? 'Not issued'}
      subtitle={
        <>
          {partyName}
          {date && ` · ${format.shortDate(date)}`}
          {dueDate && isPositive(balance) && (
            <>
              {'\n'}
              <DueText {...{ dueDate, balance }} />
            </>
          )}
          {status === 'PART_PAID' && ` · ${format.money(balance)}\u00a0left`}
        </>
      }
      value={format.money(total)}
      pill={<DocumentPill status={status} />}
      dimmed={status === 'VOID'}
      onPress={onPress}
    />
  );
}
