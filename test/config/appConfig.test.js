import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Returns the app configuration with the native files that its plugins would generate. */
function introspectConfig(projectDirectory) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: projectDirectory, env, stdio: 'pipe' }),
  );
}

/** Returns the permissions that Gradle merges in from the manifests of installed packages. */
function listLibraryPermissions() {
  const { packages } = require('@/package-lock.json');
  return Object.keys(packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => manifestPath.includes('node_modules') && fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

function listAndroidPermissions(config) {
  const { manifest } = config._internal.modResults.android.manifest;
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function getSplashOptions(config) {
  return config.plugins.find(([name]) => name === 'expo-splash-screen')[1];
}

function listMissingImages(config, projectDirectory) {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const { image, dark } = getSplashOptions(config);
  return [config.icon, foregroundImage, monochromeImage, image, dark.image].filter(
    (imagePath) => !fs.existsSync(path.resolve(projectDirectory, imagePath)),
  );
}

describe('release configuration', () => {
  let config;

  beforeAll(() => {
    config = introspectConfig(ROOT_DIRECTORY);
  });

  test('requests no Android permission beyond vibration', () => {
    expect(listAndroidPermissions(config)).toEqual(['android.permission.VIBRATE']);
  });

  test('requests no iOS permission', () => {
    const infoPlistKeys = Object.keys(config._internal.modResults.ios.infoPlist);

    expect(infoPlistKeys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('references only images that exist', () => {
    expect(listMissingImages(config, ROOT_DIRECTORY)).toEqual([]);
  });

  test('uses theme colours on the splash screen', () => {
    expect(getSplashOptions(config)).toMatchObject({
      backgroundColor: LIGHT_COLORS.accent,
      dark: { backgroundColor: DARK_COLORS.background },
    });
  });
});

describe('development configuration', () => {
  let config;

  beforeAll(() => {
    config = introspectConfig(DEV_DIRECTORY);
  });

  test('adds only the permission that Metro needs', () => {
    expect(listAndroidPermissions(config)).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('references only images that exist', () => {
    expect(listMissingImages(config, DEV_DIRECTORY)).toEqual([]);
  });
});
