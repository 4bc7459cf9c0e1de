export { openDays, postToLedger, saveColumns, takeBookEntryNo } from './books';
export {
  describeOpenDocuments,
  filterDocuments,
  openDocuments,
  pageDocuments,
  toAllocatable,
} from './queries';
export { filterColumn, pageMatches, startsWith } from './search';
export {
  blankDocument,
  getDocument,
  postDocument,
  postedColumns,
  type StoredDocument,
  voidDocument,
} from './service';
