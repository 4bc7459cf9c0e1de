export { releaseFromSheet } from './members';
export { describeSheets, sheetLines } from './queries';
