const { copyFile, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { readLocales } = require('./readLocales');

const SOURCE_FILE_NAME = 'PrivacyPolicyActivity.kt';
const ACTIVITY_NAME = '.PrivacyPolicyActivity';

const createNamedElement = (name) => ({ $: { 'android:name': name } });

/** Health Connect opens this up to Android 13. */
const ACTIVITY = {
  $: { 'android:name': ACTIVITY_NAME, 'android:exported': 'true' },
  'intent-filter': [
    { action: [createNamedElement('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] },
  ],
};

/** Health Connect opens this from Android 14. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [createNamedElement('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [createNamedElement('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

function formatElement(tag, text) {
  return `<${tag}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tag}>\n`;
}

function formatPolicy({ title, summary, sections }) {
  const sectionElements = Object.values(sections).map(
    (section) => formatElement('h5', section.title) + formatElement('p', section.message)
  );
  return [formatElement('h1', title), formatElement('p', summary), ...sectionElements].join('');
}

function withActivityFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const mainDirectory = path.join(platformProjectRoot, 'app/src/main');
      const packageDirectory = path.join(mainDirectory, 'java/app/flarepath');
      await mkdir(packageDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'native/privacy-policy', SOURCE_FILE_NAME),
        path.join(packageDirectory, SOURCE_FILE_NAME)
      );
      for (const { language, texts } of readLocales(projectRoot)) {
        const qualifier = language === 'en' ? '' : `-${language}`;
        const directory = path.join(mainDirectory, `res/raw${qualifier}`);
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, 'privacy_policy.html'), formatPolicy(texts.privacy));
      }
      return modConfig;
    },
  ]);
}

/** A prebuild without `--clean` finds the element of the previous one. */
function replaceElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

function withActivityElements(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = replaceElement(application.activity, ACTIVITY);
    application['activity-alias'] = replaceElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });
}

/**
 * Answers the privacy policy link of Health Connect's permission prompt. It replaces the plugin of
 * react-native-health-connect, which points that link at the main activity.
 */
module.exports = function withPrivacyPolicyActivity(config) {
  return withActivityElements(withActivityFiles(config));
};
