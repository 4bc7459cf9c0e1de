import { useState } from 'react';

import { useAction, useListed, useRead } from '@app/api';
import {
  attempt,
  Button,
  Columns,
  Group,
  Row,
  Screen,
  useFormat,
} from '@app/components';
import {
  askToVoid,
  BalanceRows,
  DocumentPills,
  PayActions,
  PaymentsGroup,
  PostedRow,
  VoidBanner,
} from '@app/features/documents';
import { useCan } from '@app/features/session';
import type { ScreenProps } from '@app/navigation';

import { ManifestPicker } from '../components/ManifestPicker';

export function BillDetailScreen({
  route,
  navigation,
}: ScreenProps<'BillDetail'>) {
  const { id } = route.params;
  const format = useFormat();
  const canBill = useCan('bill');
  const { data: detail, state, stateOf } = useRead('getVendorBill', { id });
  const listed = useListed('listVendorBills', id);
  const update = useAction('updateVendorBill');
  const voidBill = useAction('voidVendorBill');
  const applyAdvance = useAction('applyAdvanceToVendorBill');
  const [isPicking, setIsPicking] = useState(false);
  const bill = detail ?? listed;
  if (!bill) return <Screen state={state} />;
  const { billNo, vendorId, manifestId } = bill;
  const isVoid = bill.status === 'VOID';
  const link = (to: string | null) => update({ id, body: { manifestId: to } });

  const menu = [
    {
      label: manifestId ? 'Change manifest' : 'Link a manifest',
      onPress: () => setIsPicking(true),
    },
    manifestId !== null && {
      label: 'Unlink manifest',
      onPress: () => link(null),
    },
    {
      label: 'Void',
      destructive: true,
      onPress: () =>
        askToVoid(
          { ...bill, number: billNo },
          'It leaves the vendor’s balance today, and can be entered again.',
          reason => voidBill({ id, body: { reason } }),
        ),
    },
  ];

  return (
    <Screen
      title={billNo}
      monoTitle
      subtitle={bill.vendorName}
      pills={<DocumentPills document={bill} />}
      state={stateOf(true)}
      menu={canBill && !isVoid ? menu : []}
    >
      <VoidBanner {...bill} />
      {canBill && isVoid && (
        <Button
          label="Enter again"
          onPress={() =>
            navigation.navigate('BillForm', {
              vendorId,
              billNo,
              amount: bill.amount,
              manifestId: manifestId ?? undefined,
            })
          }
        />
      )}
      <PayActions
        direction="OUT"
        partyId={vendorId}
        document={bill}
        advance={detail?.advance}
        applyAdvance={() => applyAdvance({ id })}
      />
      <Columns>
        <Group title="Amounts">
          <Row title="Total" value={format.money(bill.amount)} strong />
          <BalanceRows {...bill} />
        </Group>
        <Group title="Details">
          <Row
            title="Vendor"
            value={bill.vendorName}
            onPress={() => navigation.push('PartyDetail', { id: vendorId })}
          />
          <Row title="Date" value={format.date(bill.date)} />
          <Row title="Due date" value={format.date(bill.dueDate)} />
          <PostedRow {...bill} />
          {manifestId && detail?.manifestCost && (
            <Row
              title="Manifest"
              subtitle={`Cost ${format.money(detail.manifestCost)}`}
              value={detail.manifestNumber}
              monoValue
              onPress={() =>
                navigation.push('ManifestDetail', { id: manifestId })
              }
            />
          )}
        </Group>
      </Columns>
      {detail && <PaymentsGroup payments={detail.payments} />}
      {isPicking && (
        <ManifestPicker
          vendorId={vendorId}
          selectedId={manifestId}
          onPick={manifest => attempt(() => link(manifest.id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
