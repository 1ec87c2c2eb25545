import appManifest from '@cityvane/mobile/package.json';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { APP_DIRECTORY } from '../react-native-cli';
import { runCli } from './bundle-builder';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
  project: {
    android: { applicationId: string };
    ios: { xcodeProject: { name: string } };
  };
}

const IOS_ONLY_LIBRARY = '@react-native-community/blur';

/** A library with native code ships a podspec. */
function isNativeLibrary(packageName: string): boolean {
  return ['node_modules', '../../node_modules']
    .map(directory => path.join(APP_DIRECTORY, directory, packageName))
    .filter(directory => existsSync(directory))
    .flatMap(directory => readdirSync(directory))
    .some(fileName => fileName.endsWith('.podspec'));
}

const nativeLibraries = Object.keys(appManifest.dependencies)
  .filter(name => name !== 'react-native' && isNativeLibrary(name))
  .sort();
const config: CliConfig = JSON.parse(await runCli(['config']));

function getLinkedLibraries(platform: string): string[] {
  return Object.entries(config.dependencies)
    .filter(([, library]) => library.platforms[platform])
    .map(([packageName]) => packageName)
    .sort();
}

describe('autolinking', () => {
  it('finds the Android project', () => {
    expect(config.project.android.applicationId).toBe('app.cityvane');
  });

  it('finds the Xcode project', () => {
    expect(config.project.ios.xcodeProject.name).toMatch(/^Cityvane\./);
  });

  it('links every native library on iOS', () => {
    expect(getLinkedLibraries('ios')).toEqual(nativeLibraries);
  });

  it('links every native library but the blur view on Android', () => {
    expect(getLinkedLibraries('android')).toEqual(
      nativeLibraries.filter(name => name !== IOS_ONLY_LIBRARY),
    );
  });
});
