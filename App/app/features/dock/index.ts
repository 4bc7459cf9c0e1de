export { CargoFooter } from './components/CargoFooter';
export { CargoRow } from './components/CargoRow';
export { type ScanAnswer, ScanPanel } from './components/ScanPanel';
export { SheetRow } from './components/SheetRow';
export { useListFilters } from './hooks/useListFilters';
export { listSome } from './wording';
