export { CallRow } from './components/CallRow';
export { CargoFooter } from './components/CargoFooter';
export { CargoRow } from './components/CargoRow';
export { type ScanAnswer, ScanPanel } from './components/ScanPanel';
export { SheetRow } from './components/SheetRow';
export { useBranchFilter } from './hooks/useBranchFilter';
export { useBranchName } from './hooks/useBranchName';
export { useListFilters } from './hooks/useListFilters';
export { addressOf, listSome, routeOf, unbroken } from './wording';
