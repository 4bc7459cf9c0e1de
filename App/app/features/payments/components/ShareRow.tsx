import { memo } from 'react';

import { isPositive, type Money, type OpenDocument } from '@haulbook/data';

import { AmountCell, Row, useFormat } from '@app/components';
import { DueText, outcomeOf, useLineBreak } from '@app/features/documents';

import type { PaymentForm } from '../form';

interface Props extends Pick<PaymentForm, 'control'> {
  document: OpenDocument;
  share: Money;
  onToggle: (document: OpenDocument) => void;
}

export const ShareRow = memo(
  ({ control, document, share, onToggle }: Props) => {
    const { money } = useFormat();
    const lineBreak = useLineBreak();
    const { id, number, balance } = document;
    const isTicked = isPositive(share);
    return (
      <Row
        mono
        title={number}
        subtitle={
          <>
            <DueText {...document} />
            {`${lineBreak}${money(balance)} open`}
          </>
        }
        checked={isTicked}
        onPress={() => onToggle(document)}
        trailing={
          <AmountCell
            control={control}
            name={`shares.${id}`}
            label={`Amount for ${number}`}
            hint={isTicked ? outcomeOf(share, balance, money) : undefined}
          />
        }
      />
    );
  },
);
