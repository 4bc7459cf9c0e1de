export { inBatches } from './batches';
export {
  checkZoneChange,
  openDays,
  postToLedger,
  saveColumns,
  takeBookEntryNo,
} from './books';
export { checkNumberIsFree, numbersInUse } from './numbers';
export {
  describeOpenDocuments,
  filterDocuments,
  openDocuments,
  pageDocuments,
  toAllocatable,
} from './queries';
export { filterColumn, isShortRange, pageMatches, startsWith } from './search';
export {
  blankDocument,
  enterDocument,
  getDocument,
  postDocument,
  postedColumns,
  type StoredDocument,
  voidDocument,
} from './service';
export { saveTails, tailMatch } from './tails';
