import { reloadAppAsync } from 'expo';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** The reload needs a resumed activity. */
function reloadInForeground(): void {
  const reloadIfActive = (): void => {
    if (AppState.currentState === 'active') void reloadAppAsync('The activity was recreated');
  };
  AppState.addEventListener('change', reloadIfActive);
  reloadIfActive();
}

/**
 * Android can destroy the activity and keep the JavaScript runtime, as when the app is swiped away
 * during a recording. The next activity then mounts `Root` again, with native modules that do not
 * recover: expo-speech has shut its engine down, and expo-keep-awake keeps a tag of the old window.
 * A reload creates new modules. The recording is on disk, and resumes.
 */
export function withReloadOnNewActivity(Root: ComponentType): ComponentType {
  let mountCount = 0;
  return function ReloadingRoot(): ReactElement {
    useEffect(() => {
      mountCount += 1;
      if (Platform.OS === 'android' && mountCount === 2) reloadInForeground();
    }, []);
    return <Root />;
  };
}
