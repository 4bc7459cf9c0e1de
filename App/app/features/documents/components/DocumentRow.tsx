import { type Day, isPositive, type Money } from '@haulbook/data';

import { Row, useFormat } from '@app/components';

import { useLineBreak } from '../hooks/useLineBreak';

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
  const lineBreak = useLineBreak();
  return (
    <Row
      mono={number !== null}
      title={number ?? 'Not issued'}
      subtitle={
        <>
          {partyName}
          {date && `${lineBreak}${format.shortDate(date)}`}
          {dueDate && isPositive(balance) && (
            <>
              {' · '}
              <DueText {...{ dueDate, balance }} />
            </>
          )}
          {status === 'PART_PAID' &&
            `${lineBreak}${format.money(balance)}\u00a0left`}
        </>
      }
      value={format.money(total)}
      pill={<DocumentPill status={status} />}
      dimmed={status === 'VOID'}
      onPress={onPress}
    />
  );
}
