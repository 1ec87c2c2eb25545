import { App } from '@cityvane/mobile/App';
import { SimpleMap } from '@cityvane/mobile/src/components/SimpleMap/SimpleMap';
import { OpaqueBackground } from '@cityvane/mobile/src/components/OpaqueBackground';
import type { AppDependencies } from '@cityvane/mobile/src/types/dependency.types';
import { createFakeBilling } from '../stand-ins/billing.stand-in';
import {
  createFakeLocation,
  createFakePermissions,
} from '../stand-ins/browser/device.stand-in';
import {
  browserCacheStorage,
  browserTokenStorage,
  createBrowserTokenStorage,
} from '../stand-ins/browser/storage.stand-in';
import { createFakeSystemActions } from '../stand-ins/browser/system.stand-in';
import { createFakePushGateway } from '../stand-ins/push.stand-in';
import { API_BASE_URL, controlClient, renderPage } from './page-setup';

const { clockOffsetMs } = await controlClient.getStatus();
const permissions = createFakePermissions(controlClient);

const dependencies: AppDependencies = {
  apiBaseUrl: API_BASE_URL,
  clock: { getCurrentTime: () => new Date(Date.now() + clockOffsetMs) },
  billing: createFakeBilling(API_BASE_URL),
  pushGateway: createFakePushGateway(API_BASE_URL, permissions),
  permissions,
  location: createFakeLocation(controlClient),
  tokenStorage: browserTokenStorage,
  unrevokedTokenStorage: createBrowserTokenStorage('keychain.unrevokedToken'),
  cacheStorage: browserCacheStorage,
  system: createFakeSystemActions(controlClient),
  MapView: SimpleMap,
  BlurBackground: OpaqueBackground,
};

renderPage(<App dependencies={dependencies} />);
