import { App } from '@cityvane/mobile/App';
import { name as appName } from '@cityvane/mobile/app.json';
import { BUILD_SETTINGS } from '@cityvane/mobile/src/adapters/build-settings';
import { createNativeDependencies } from '@cityvane/mobile/src/adapters/native-dependencies';
import type { AppDependencies } from '@cityvane/mobile/src/types/dependency.types';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { createFakeBilling } from '../stand-ins/billing.stand-in';
import { createFakePushGateway } from '../stand-ins/push.stand-in';

const nativeDependencies = createNativeDependencies(BUILD_SETTINGS);
const { apiBaseUrl, permissions } = nativeDependencies;

const dependencies: AppDependencies = {
  ...nativeDependencies,
  billing: createFakeBilling(apiBaseUrl),
  pushGateway: createFakePushGateway(apiBaseUrl, permissions),
};

function Root(): ReactElement {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
