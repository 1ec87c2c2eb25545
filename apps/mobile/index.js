import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { BUILD_SETTINGS } from './src/adapters/build-settings';
import { createNativeDependencies } from './src/adapters/native-dependencies';

const dependencies = createNativeDependencies(BUILD_SETTINGS);

function Root() {
  return createElement(App, { dependencies });
}

AppRegistry.registerComponent(appName, () => Root);
