import { AppRegistry } from 'react-native';

import { App } from '@app/App';

AppRegistry.registerComponent('Haulbook', () => App);
AppRegistry.runApplication('Haulbook', {
  rootTag: document.getElementById('root'),
});
