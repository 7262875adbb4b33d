import { version } from '@/package.json';
import { createEmitter } from '@/services/createEmitter';
import type { Device } from '@/services/device/Device';

export type FakeDevice = Device & {
  isScreenAwake(): boolean;
  /** URLs that the app opened; `app-settings:` stands for the system settings. */
  openedUrls: string[];
  enterForeground(): void;
  pressBackButton(): void;
  /** Changes the language as the system settings do: the app then returns to the foreground. */
  changeLanguage(languageTag: string): void;
};

export function createFakeDevice(initialLanguageTag: string): FakeDevice {
  const foregroundEvents = createEmitter();
  const openedUrls: string[] = [];
  let languageTag = initialLanguageTag;
  let backListeners: (() => void)[] = [];
  let wakeLockCount = 0;
  return {
    appVersion: version,
    getLanguageTags: () => [languageTag],
    getRegionCode: () => languageTag.split('-')[1] ?? null,
    createUuid: () => globalThis.crypto.randomUUID(),
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    playHaptic: () => undefined,
    openAppSettings: () => void openedUrls.push('app-settings:'),
    openUrl: (url) => void openedUrls.push(url),
    hideSplashScreen: () => undefined,
    onForeground: foregroundEvents.subscribe,
    onBackButton(listener) {
      backListeners.push(listener);
      return () => {
        backListeners = backListeners.filter((other) => other !== listener);
      };
    },
    isScreenAwake: () => wakeLockCount > 0,
    openedUrls,
    enterForeground: foregroundEvents.emit,
    pressBackButton: () => backListeners.at(-1)?.(),
    changeLanguage(newLanguageTag) {
      languageTag = newLanguageTag;
      foregroundEvents.emit();
    },
  };
}
