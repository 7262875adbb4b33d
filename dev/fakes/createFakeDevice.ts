import { createEmitter } from '@/services/createEmitter';
import type { Device } from '@/services/device/Device';

export type FakeDevice = Device & {
  isScreenAwake(): boolean;
  /** URLs that the app opened; `app-settings:` stands for the system settings. */
  openedUrls: string[];
  enterForeground(): void;
};

export function createFakeDevice(languageTag: string): FakeDevice {
  const foregroundEvents = createEmitter();
  const openedUrls: string[] = [];
  let wakeLockCount = 0;
  return {
    appVersion: '1.0.0',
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
    isScreenAwake: () => wakeLockCount > 0,
    openedUrls,
    enterForeground: foregroundEvents.emit,
  };
}
