import type { Unsubscribe } from '../createEmitter';

export type Device = {
  appVersion: string | null;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  getRegionCode(): string | null;
  createUuid(): string;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  playHaptic(kind: 'selection' | 'success' | 'warning'): void;
  openAppSettings(): void;
  openUrl(url: string): void;
  hideSplashScreen(): void;
  /** Calls `listener` each time that the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  /** Until unsubscribed, Android's back button calls the newest listener instead of navigating. */
  onBackButton(listener: () => void): Unsubscribe;
};
