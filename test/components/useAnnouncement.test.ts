import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('VoiceOver reads each new message once', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: undefined });

  for (const message of ['Saved', 'Saved', undefined, 'Failed']) rerender(message);

  expect(announce.mock.calls).toEqual([['Saved'], ['Failed']]);
});

test('Android is left to its live regions', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  renderHook(() => useAnnouncement('Saved'));
  platform.restore();

  expect(announce).not.toHaveBeenCalled();
});
