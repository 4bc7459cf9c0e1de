export { askToVoid } from './askToVoid';
export { DocumentPills } from './components/DocumentPill';
export { DocumentRow } from './components/DocumentRow';
export { DueText } from './components/DueText';
export { PostedRow, VoidBanner } from './components/History';
export {
  BalanceRows,
  PayActions,
  PaymentsGroup,
} from './components/Settlement';
export { StatusFilter } from './components/StatusFilter';
export {
  hasStanding,
  isInRange,
  latestCreatedFirst,
  parseFlag,
} from './filters';
