import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from '../../../mobile/src/components/useAnnouncement';

/** Renders the hook with each of `messages` in turn, and returns the announced ones. */
const renderMessages = (messages) => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { rerender } = renderHook(useAnnouncement);
  messages.forEach((message) => rerender(message));
  return announce.mock.calls.map(([message]) => message);
};

test('a message is announced once on iOS, and left to the live region on Android', () => {
  expect(renderMessages(['Saved.', 'Saved.'])).toEqual(
    Platform.select({ ios: ['Saved.'], android: [] }),
  );
});

test('a falsy message is not announced', () => {
  expect(renderMessages([false, null])).toEqual([]);
});
