export { listOutstanding, outstandingTotals } from './queries';
