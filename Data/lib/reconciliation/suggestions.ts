import {
  foldForSearch,
  LIMITS,
  subtractMoney,
  sumMoney,
  toHundredths,
} from '../core';
import { allocateOldestFirst, oldestDocumentFirst } from '../payments';

import type { DocumentFacts, PaymentFacts } from './facts';
import { numbersNamedIn } from './references';
import type { Suggestion } from './schema';
import { sumFinder } from './sums';
import { MATCH_RULES, type MatchRule, PREVIEW_LIMITS } from './terms';

/** A document, with what earlier suggestions have left of its balance. */
interface Candidate extends DocumentFacts {
  foldedNumber: string;
  hundredths: number;
}

type Choose = (payment: PaymentFacts, open: Candidate[]) => Candidate[];

function choosers(): Record<MatchRule, Choose> {
  const findSum = sumFinder();
  return {
    REFERENCE({ reference }, open) {
      const named = numbersNamedIn(reference);
      return open.filter(({ foldedNumber }) => named.has(foldedNumber));
    },
    AMOUNT: ({ unallocated }, open) =>
      open.filter(({ balance }) => balance === unallocated).slice(0, 1),
    SUM({ unallocated }, open) {
      const positions = findSum(
        open.map(({ hundredths }) => hundredths),
        toHundredths(unallocated),
      );
      return open.filter((_, position) => positions.includes(position));
    },
    OLDEST({ unallocated }, open) {
      let left = toHundredths(unallocated);
      const last = open.findIndex(
        ({ hundredths }) => (left -= hundredths) <= 0,
      );
      return last < 0 ? open : open.slice(0, last + 1);
    },
  };
}

function reasonFor(rule: MatchRule, payment: PaymentFacts, count: number) {
  const noun = payment.direction === 'IN' ? 'invoice' : 'bill';
  const many = count > 1;
  return {
    REFERENCE: `The reference names ${many ? `these ${noun}s` : `this ${noun}`}`,
    AMOUNT: `The amount equals this ${noun}’s balance`,
    SUM: `The amount equals the sum of these ${count} balances`,
    OLDEST: `No closer match, so the oldest ${many ? `${noun}s` : noun} first`,
  }[rule];
}

/**
 * At most one suggestion for each payment, best first. Every payment gets its
 * turn at a rule before the next rule is tried, so a guess never takes an
 * invoice that a reference names. No money is proposed twice: any of them can
 * be accepted, in any order.
 */
export function suggestMatches(
  payments: PaymentFacts[],
  documents: DocumentFacts[],
) {
  const openByParty = new Map<string, Candidate[]>(
    payments.map(({ partyId }) => [partyId, []]),
  );
  for (const document of [...documents].sort(oldestDocumentFirst)) {
    openByParty.get(document.partyId)?.push({
      ...document,
      foldedNumber: foldForSearch(document.number),
      hundredths: toHundredths(document.balance),
    });
  }

  const choose = choosers();
  const unmatched = new Set(payments.filter(({ waiting }) => !waiting));
  const suggestions: Suggestion[] = [];
  let room: number = PREVIEW_LIMITS.allocations;
  for (const rule of MATCH_RULES) {
    for (const payment of unmatched) {
      const open = (openByParty.get(payment.partyId) ?? []).filter(
        ({ hundredths }) => hundredths > 0,
      );
      const chosen = choose[rule](payment, open).slice(
        0,
        LIMITS.allocationsAtOnce,
      );
      const allocations = take(payment, chosen);
      room -= allocations.length;
      if (room < 0) return suggestions;
      if (allocations.length === 0) continue;
      unmatched.delete(payment);
      suggestions.push({
        paymentId: payment.id,
        partyName: payment.partyName,
        rule,
        reason: reasonFor(rule, payment, allocations.length),
        amount: sumMoney(allocations.map(({ amount }) => amount)),
        allocations,
      });
    }
  }
  return suggestions;
}

/** Spreads the payment over the chosen documents, and lowers their balances. */
function take({ unallocated }: PaymentFacts, chosen: Candidate[]) {
  const byId = new Map(chosen.map(candidate => [candidate.id, candidate]));
  return allocateOldestFirst(unallocated, chosen).flatMap(allocation => {
    const candidate = byId.get(allocation.docId);
    if (!candidate) return [];
    candidate.balance = subtractMoney(candidate.balance, allocation.amount);
    candidate.hundredths = toHundredths(candidate.balance);
    return { ...allocation, number: candidate.number };
  });
}
