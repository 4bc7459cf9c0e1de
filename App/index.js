// Hermes has no `crypto`, and React Native's own `URL` accepts anything and reads only http(s).
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';

import { App } from './app/App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
