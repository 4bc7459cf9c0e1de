import useLatestCallback from 'use-latest-callback';

import {
  type InvoiceDetail,
  type InvoiceInput,
  invoiceInput,
  invoiceTotals,
  Refusal,
} from '@haulbook/data';

import { useAction, useRead } from '@app/api';
import { useSchemaForm } from '@app/components';
import { useOrg } from '@app/features/session';

import type { Line } from '../components/LineRow';

interface Options {
  customerId: string;
  /** Starts ticked. */
  shipmentId?: string;
  draft?: InvoiceDetail;
  onSaved: (id: string) => void;
}

export function useDraftForm({
  customerId,
  shipmentId,
  draft,
  onSaved,
}: Options) {
  const { taxRatePct } = useOrg();
  const create = useAction('createInvoice');
  const update = useAction('updateInvoice');
  const { data: billable, state } = useRead('listBillableShipments', {
    query: { customerId },
  });
  const onDraft = new Set(draft?.shipmentIds);
  const lines: Line[] = [
    ...(draft?.lines ?? []),
    ...(billable?.items ?? []).filter(line => !onDraft.has(line.shipmentId)),
  ];

  // Only what is still on offer counts: someone else may have invoiced the rest.
  const among = (shipmentIds: string[]) => {
    const wanted = new Set(shipmentIds);
    return lines.filter(line => wanted.has(line.shipmentId));
  };

  async function save(values: InvoiceInput) {
    const body = {
      customerId,
      shipmentIds: among(values.shipmentIds).map(line => line.shipmentId),
      issueDate: values.issueDate ?? null,
      dueDate: values.dueDate ?? null,
    };
    if (body.shipmentIds.length === 0) {
      throw new Refusal(422, 'INVALID', 'Choose at least one shipment');
    }
    const { id } = await (draft
      ? update({ id: draft.id, body })
      : create({ body }));
    onSaved(id);
  }

  const form = useSchemaForm(invoiceInput, {
    defaultValues: {
      customerId,
      shipmentIds: draft?.shipmentIds ?? (shipmentId ? [shipmentId] : []),
      issueDate: draft?.issueDate ?? '',
      dueDate: draft?.dueDate ?? '',
    },
    onSubmit: save,
  });
  const choose = (ids: string[]) =>
    form.setValue('shipmentIds', ids, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  const chosen = among(form.watch('shipmentIds'));
  const chosenIds = new Set(chosen.map(line => line.shipmentId));
  const toggle = useLatestCallback((id: string) =>
    choose(
      chosenIds.has(id)
        ? [...chosenIds].filter(other => other !== id)
        : [...chosenIds, id],
    ),
  );

  return {
    form,
    state,
    lines,
    chosenIds,
    hasAll: chosen.length === lines.length,
    hasMore: billable?.more,
    taxRatePct,
    totals: invoiceTotals(
      chosen.map(line => line.amount),
      taxRatePct,
    ),
    toggle,
    select: (passes: (line: Line) => boolean) =>
      choose(lines.filter(passes).map(line => line.shipmentId)),
  };
}
