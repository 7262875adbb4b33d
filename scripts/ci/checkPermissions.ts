// Fails unless the output of `expo prebuild` has every permission that the app needs and no other.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';

import { runCommand } from '../runCommand';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'health.READ_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_OXYGEN_SATURATION',
  'health.READ_SKIN_TEMPERATURE',
];

const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  // For the development client, whose build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function readPlist(filePath: string): Record<string, unknown> {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

async function checkAndroid(): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml'
  );
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkAndroidBackupRules(): void {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const resource = new RegExp(`android:${attribute}="@(xml/\\w+)"`).exec(manifest)?.[1];
    assert.ok(resource, `The manifest has no android:${attribute}`);
    const rules = readFileSync(`android/app/src/main/res/${resource}.xml`, 'utf8');
    assert.ok(rules.includes(`/${USER_DATABASE_NAME}"`), `${resource} omits ${USER_DATABASE_NAME}`);
  }
}

function checkIos(): void {
  const info = readPlist('ios/Flarepath/Info.plist');
  const usageDescriptions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptions.sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.equal(info.UIFileSharingEnabled, true, 'Backups must show in Files');

  const entitlements = readPlist('ios/Flarepath/Flarepath.entitlements');
  assert.deepEqual(Object.keys(entitlements), ['com.apple.developer.healthkit']);
}

runCommand(async () => {
  await checkAndroid();
  checkAndroidBackupRules();
  checkIos();
  console.log('Permissions, backup rules, entitlements and background modes are as expected');
});
