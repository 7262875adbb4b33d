// Fails unless the output of `expo prebuild` has every permission that the app needs and no other.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { readLocales } from '@/plugins/readLocales';
import { USER_DATABASE_NAME } from '@/services/database/openUserDatabase';

import { runCommand } from '../runCommand';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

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
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(ANDROID_MANIFEST_PATH);
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkAndroidBackupRules(): void {
  const manifest = readFileSync(ANDROID_MANIFEST_PATH, 'utf8');
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const resource = new RegExp(`android:${attribute}="@(xml/\\w+)"`).exec(manifest)?.[1];
    assert.ok(resource, `The manifest has no android:${attribute}`);
    const rules = readFileSync(`android/app/src/main/res/${resource}.xml`, 'utf8');
    assert.ok(rules.includes(`/${USER_DATABASE_NAME}"`), `${resource} omits ${USER_DATABASE_NAME}`);
  }
}

/** Both of Health Connect's privacy policy intents must lead to the policy, and nowhere else. */
async function checkHealthConnectPolicyLink(): Promise<void> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    await AndroidConfig.Manifest.readAndroidManifestAsync(ANDROID_MANIFEST_PATH)
  );
  const rationaleActivityNames = (application.activity ?? [])
    .filter((activity) => JSON.stringify(activity).includes('ACTION_SHOW_PERMISSIONS_RATIONALE'))
    .map(({ $ }) => $['android:name']);
  const aliasTargetNames = (application['activity-alias'] ?? []).map(
    ({ $ }) => $?.['android:targetActivity']
  );
  assert.deepEqual(rationaleActivityNames, ['.PrivacyPolicyActivity']);
  assert.deepEqual(aliasTargetNames, ['.PrivacyPolicyActivity']);
}

function checkIosPromptTranslations(): void {
  for (const { appleLanguage, texts } of readLocales('.')) {
    const filePath = `ios/Flarepath/Supporting/${appleLanguage}.lproj/InfoPlist.strings`;
    // Expo does not escape the texts, so the pattern also rejects a quotation mark in one.
    const entries = readFileSync(filePath, 'utf8').matchAll(/^(\w+) = "([^"]+)";$/gm);
    assert.deepEqual(Object.fromEntries([...entries].map(([, key, text]) => [key, text])), {
      NSLocationWhenInUseUsageDescription: texts.common.permissions.location,
      NSHealthShareUsageDescription: texts.common.permissions.health,
    });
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

  assert.equal(readPlist('ios/Flarepath/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
}

runCommand(async () => {
  await checkAndroid();
  checkAndroidBackupRules();
  await checkHealthConnectPolicyLink();
  checkIos();
  checkIosPromptTranslations();
  console.log(
    'Permissions, prompts, backup rules, entitlements and background modes are as expected'
  );
});
