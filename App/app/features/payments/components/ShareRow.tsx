import {
  compareMoney,
  isPositive,
  type Money,
  type OpenDocument,
  subtractMoney,
} from '@haulbook/data';

import { AmountCell, Row, useFormat } from '@app/components';
import { DueText } from '@app/features/documents';

import type { PaymentForm } from '../form';

interface Props extends Pick<PaymentForm, 'control'> {
  document: OpenDocument;
  share: Money;
  onToggle: () => void;
}

export function ShareRow({ control, document, share, onToggle }: Props) {
  const { money } = useFormat();
  const { id, number, balance } = document;

  function outcome() {
    const order = compareMoney(share, balance);
    if (order === 0) return 'Settles it';
    return order > 0
      ? `${money(subtractMoney(share, balance))} too much`
      : `${money(subtractMoney(balance, share))} left`;
  }

  return (
    <Row
      mono
      title={number}
      subtitle={
        <>
          <DueText {...document} />
          {`\n${money(balance)} open`}
        </>
      }
      checked={isPositive(share)}
      onPress={onToggle}
      trailing={
        <AmountCell
          control={control}
          name={`shares.${id}`}
          label={`Amount for ${number}`}
          hint={isPositive(share) ? outcome() : undefined}
        />
      }
    />
  );
}
