import { useEffect, useEffectEvent, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  allocateOldestFirst,
  isPositive,
  minMoney,
  NO_MONEY,
  type OpenDocument,
  subtractMoney,
  sumMoney,
} from '@haulbook/data';

import { dialogs } from '@app/components';

import {
  type PaymentForm,
  type Shares,
  toAllocations,
  toShares,
} from '../form';

/** Whose shares keep up with the amount, until one is set by hand. */
type Following = 'oldest' | { docId: string } | undefined;

/** How a payment form's amount is split among the open documents. */
export function useShares(
  form: PaymentForm,
  documents: OpenDocument[] | undefined,
  docId?: string,
) {
  const { setValue, getValues, clearErrors, subscribe } = form;
  const { amount, direction, shares } = form.watch();
  const [following, setFollowing] = useState<Following>(
    docId ? { docId } : undefined,
  );
  // Until an amount is typed, ticking documents adds it up.
  const isAmountFree = useRef(!amount);
  const allocatedBy = (some: Shares) =>
    sumMoney(
      toAllocations({ direction, shares: some }, documents).map(
        allocation => allocation.amount,
      ),
    );
  const allocated = allocatedBy(shares);
  const unallocated = subtractMoney(amount || NO_MONEY, allocated);

  function setShares(next: Shares, shouldDirty: boolean) {
    const emptied = Object.keys(getValues('shares')).map(id => [id, '']);
    setValue(
      'shares',
      { ...Object.fromEntries(emptied), ...next },
      { shouldDirty },
    );
    clearErrors('shares');
  }

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type !== 'change') return;
          if (name === 'amount') isAmountFree.current = false;
          if (name?.startsWith('shares.')) setFollowing(undefined);
        },
      }),
    [subscribe],
  );

  const follow = useEffectEvent(() => {
    if (!following) return;
    const available = amount || NO_MONEY;
    if (following === 'oldest') {
      const split = allocateOldestFirst(available, documents ?? []);
      return setShares(toShares(split), false);
    }
    // Until the document has loaded, the server judges how much it can take.
    const balance = documents?.find(
      ({ id }) => id === following.docId,
    )?.balance;
    if (balance && isAmountFree.current) setValue('amount', balance);
    const share = minMoney(available, balance ?? available);
    setShares({ [following.docId]: share }, false);
  });
  const balances = documents?.map(one => one.id + one.balance).join();
  // After Save, new balances must not change the figures or wipe a refusal.
  const wasSent = form.isSubmitting || form.formState.submitCount > 0;
  const followBalances = useEffectEvent(() => {
    if (!wasSent) follow();
  });
  useEffect(() => follow(), [following, amount]);
  useEffect(() => followBalances(), [balances]);

  const toggle = useLatestCallback(({ id, balance }: OpenDocument) => {
    const isTicked = isPositive(shares[id] || NO_MONEY);
    isAmountFree.current ||= !amount;
    const room = isAmountFree.current ? balance : unallocated;
    if (!isTicked && !isPositive(room)) {
      return dialogs.toast('The whole amount is allocated already');
    }
    const next = { ...shares, [id]: isTicked ? '' : minMoney(balance, room) };
    setFollowing(undefined);
    setShares(next, true);
    if (!isAmountFree.current) return;
    const sum = allocatedBy(next);
    setValue('amount', isPositive(sum) ? sum : '');
    clearErrors('amount');
  });

  return {
    allocated,
    unallocated,
    toggle,
    autoAllocate() {
      if (!amount) form.setFocus('amount');
      setFollowing('oldest');
    },
    clear() {
      setFollowing(undefined);
      setShares({}, false);
    },
  };
}
