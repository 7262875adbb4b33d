// Checks that the watch link and both watch apps are part of the native projects.
// Run `expo prebuild --no-install` first.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readLocales } from '@/plugins/readLocales';

import { runCommand } from '../runCommand';

type Check = { description: string; text: string; expectedStrings: string[] };

function resolveAutolinkedModules(platform: 'apple' | 'android'): string {
  const commandArguments = [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ];
  return execFileSync('npx', commandArguments, { encoding: 'utf8' });
}

function readXcodeProject(): string {
  const projectName = readdirSync('ios').find((name) => name.endsWith('.xcodeproj'));
  if (!projectName) throw new Error('ios/ has no .xcodeproj directory');
  return readFileSync(path.join('ios', projectName, 'project.pbxproj'), 'utf8');
}

/** Returns the entries of the project's list `name`, separated by spaces and without quotes. */
function readXcodeList(name: string): string {
  const entries = new RegExp(`${name} = \\(([^)]*)\\)`).exec(readXcodeProject())?.[1] ?? '';
  return entries.replace(/[\s",]+/g, ' ');
}

function getChecks(): Check[] {
  return [
    {
      description: 'Autolinking for iOS',
      text: resolveAutolinkedModules('apple'),
      expectedStrings: ['"WatchLinkModule"', '"WatchLinkAppDelegateSubscriber"'],
    },
    {
      description: 'Autolinking for Android',
      text: resolveAutolinkedModules('android'),
      expectedStrings: ['"app.flarepath.watchlink.WatchLinkModule"'],
    },
    {
      description: 'The Xcode project',
      text: readXcodeProject(),
      expectedStrings: [
        'Embed Watch Content',
        'SDKROOT = watchos;',
        'INFOPLIST_FILE = "../native/apple-watch/Info.plist";',
        'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.flarepath;',
        'PRODUCT_BUNDLE_IDENTIFIER = app.flarepath.watchkitapp;',
      ],
    },
    {
      // A synchronized group puts every file of its directory, such as a string catalog, in the target.
      description: 'The file groups of the watchOS target',
      text: readXcodeList('fileSystemSynchronizedGroups'),
      expectedStrings: ['apple-watch'],
    },
    {
      description: 'The languages of the Xcode project',
      text: readXcodeList('knownRegions'),
      expectedStrings: readLocales('.').map(({ appleLanguage }) => ` ${appleLanguage} `),
    },
    {
      description: 'The icon catalogue of the watchOS app',
      text: readFileSync(
        'native/apple-watch/Assets.xcassets/AppIcon.appiconset/Contents.json',
        'utf8'
      ),
      expectedStrings: ['"watchos"'],
    },
    {
      description: 'android/settings.gradle',
      text: readFileSync('android/settings.gradle', 'utf8'),
      expectedStrings: ["include ':wear'", '../native/wear-os'],
    },
  ];
}

runCommand(async () => {
  const errors = getChecks().flatMap(({ description, text, expectedStrings }) =>
    expectedStrings
      .filter((expected) => !text.includes(expected))
      .map((expected) => `${description} lacks ${expected}`)
  );
  if (errors.length > 0) throw new Error(errors.join('\n'));
  console.log('The watch link and both watch apps are in the native projects');
});
