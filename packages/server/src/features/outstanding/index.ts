export { totalOutstanding } from './balances';
export { ledgerTotals, loadEntries, runningFrom } from './ledger';
export { listOutstanding } from './queries';
