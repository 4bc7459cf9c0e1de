// Hermes has no `crypto`, and React Native's own `URL` accepts anything and reads only http(s).
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { withBothZoneNames } from './zone-names';

Intl.DateTimeFormat = withBothZoneNames(Intl.DateTimeFormat);
