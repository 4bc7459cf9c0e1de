import { useWindowDimensions } from 'react-native';

// A tablet held upright has its sidebar, but room for only one column beside it.
const TWO_COLUMNS = 960;

export const useIsSideBySide = () => useWindowDimensions().width >= TWO_COLUMNS;
