export { applyAdvances } from './allocating';
export { paymentSubject } from './audit';
export { amountsToCollect } from './collections';
export {
  applyHeldReceipts,
  holdReceiptsAgain,
  releaseHeldReceipts,
} from './held-receipts';
export { filterPayments, listPayments } from './list';
export { describePayments, settlementOf } from './queries';
export { allocatePayment } from './service';
