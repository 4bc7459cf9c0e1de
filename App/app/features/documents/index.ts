export { askToVoid } from './askToVoid';
export { DocumentPills } from './components/DocumentPill';
export { DocumentRow } from './components/DocumentRow';
export { DueText } from './components/DueText';
export { FirstRows } from './components/FirstRows';
export { PostedRow, VoidBanner } from './components/Notices';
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
