export { ledgerTotals, loadEntries, runningFrom } from './ledger';
export { listOutstanding, outstandingTotals } from './queries';
