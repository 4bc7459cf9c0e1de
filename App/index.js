import './app/platform/polyfills';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './app/App';

AppRegistry.registerComponent(name, () => App);
