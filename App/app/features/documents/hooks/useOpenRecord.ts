import type { DocType } from '@haulbook/data';

import { useAppNavigation } from '@app/navigation';

interface Links {
  paymentId?: string | null;
  docId?: string | null;
  docType?: DocType | null;
}

/** Opens the payment, or else the invoice or bill, that a line stands for. */
export function useOpenRecord() {
  const navigation = useAppNavigation();
  return ({ paymentId, docId, docType }: Links) => {
    if (paymentId) navigation.push('PaymentDetail', { id: paymentId });
    else if (docId) {
      const screen = docType === 'INVOICE' ? 'InvoiceDetail' : 'BillDetail';
      navigation.push(screen, { id: docId });
    }
  };
}
