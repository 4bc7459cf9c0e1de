import type { ReactNode } from 'react';

import { compareMoney, isPositive, NO_MONEY } from '@haulbook/data';

import { Footer, FormScreen, Text, useFormat } from '@app/components';

import type { AllocatingForm } from '../hooks/useAllocatingForm';
import { SIDE_WORDS } from '../words';

import { ShareRow } from './ShareRow';

interface Props {
  title: string;
  allocating: AllocatingForm;
  children: ReactNode;
}

/** Fields, then the open documents, with what is unallocated always in sight. */
export function AllocatingScreen({ title, allocating, children }: Props) {
  const { money } = useFormat();
  const { form, documents, state, allocated, unallocated } = allocating;
  const { direction, partyId, shares } = form.watch();
  const words = SIDE_WORDS[direction];
  const sign = compareMoney(unallocated, NO_MONEY);
  const isExact = sign === 0 && isPositive(allocated);

  return (
    <FormScreen
      {...{ title, form, state }}
      list={{
        items: documents,
        keyOf: document => document.id,
        renderItem: document => (
          <ShareRow
            control={form.control}
            document={document}
            share={shares[document.id] || NO_MONEY}
            onToggle={() => allocating.toggle(document)}
          />
        ),
        listTitle: `Open ${words.documents}`,
        listAction: Boolean(documents?.length) && {
          label: 'Auto-allocate',
          onPress: allocating.autoAllocate,
        },
        listNote: 'Anything not allocated stays on the account as an advance.',
        whenEmpty: (
          <Text variant="caption" tone="muted" align="center">
            {partyId
              ? `No open ${words.documents}, so this stays on the account as an advance.`
              : `Choose a ${words.party.toLowerCase()} to see their open ${words.documents}.`}
          </Text>
        ),
      }}
      footer={
        <Footer
          label="Allocated"
          value={money(allocated)}
          aside={{
            label: sign < 0 ? 'Over-allocated' : 'Unallocated',
            value: money(unallocated),
            tone: sign < 0 ? 'danger' : isExact ? 'success' : undefined,
          }}
        />
      }
    >
      {children}
    </FormScreen>
  );
}
