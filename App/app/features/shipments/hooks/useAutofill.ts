import {
  foldForSearch,
  type Party,
  type ShipmentContact,
  type ShipmentSummary,
} from '@haulbook/data';

import { useBranches } from '@app/features/branches';

import {
  type BookingForm,
  type BookingValues,
  contactOf,
  paymentModeFor,
} from '../booking-values';

/** Fills in what follows from a choice, and leaves alone what was typed. */
export function useAutofill(form: BookingForm, customer: Party | undefined) {
  const { branches } = useBranches();
  const { getValues, setValue, formState } = form;

  function fill(values: Partial<BookingValues>) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name as keyof BookingValues, value, {
        shouldDirty: true,
        shouldValidate: formState.isSubmitted,
      });
    }
  }

  return {
    fromCustomer(chosen?: Party) {
      const { consignor, paymentMode } = getValues();
      if (!consignor.name || consignor.name === customer?.name) {
        fill({ consignor: contactOf(chosen) });
      }
      if (chosen && !customer && paymentMode === 'CREDIT') {
        fill({ paymentMode: paymentModeFor(chosen) });
      }
    },

    fromConsignee({ city }: ShipmentContact) {
      const [branch, another] = branches.filter(
        one => foldForSearch(one.city) === foldForSearch(city),
      );
      if (branch && !another && !getValues('destBranchId')) {
        fill({ destBranchId: branch.id });
      }
    },

    /** The weight and the freight are what differ from one booking to the next. */
    fromPast(past: ShipmentSummary) {
      const { originBranchId, packages } = getValues();
      const { consignee, destBranchId, serviceType, paymentMode } = past;
      fill({ consignee, destBranchId, serviceType, paymentMode });
      if (!originBranchId) fill({ originBranchId: past.originBranchId });
      if (packages.every(({ weightKg }) => !weightKg)) {
        fill({
          packages: past.packages.map(line => ({ ...line, weightKg: '' })),
        });
      }
    },
  };
}
