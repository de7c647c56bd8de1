import { AccessibilityInfo } from 'react-native';

import { accessibilityService } from '../accessibilityService.js';

beforeEach(() => jest.clearAllMocks());

it.each([
  { isScreenReaderEnabled: true, isReduceMotionEnabled: false },
  { isScreenReaderEnabled: false, isReduceMotionEnabled: true },
])('reads the preferences %j', async (preferences) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(preferences.isScreenReaderEnabled);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(preferences.isReduceMotionEnabled);

  expect(await accessibilityService.getPreferences()).toEqual(preferences);
});

it.each(['screenReaderChanged', 'reduceMotionChanged'])('calls back on %s', (eventName) => {
  const callback = jest.fn();
  accessibilityService.onChange(callback);
  const listenersByEventName = Object.fromEntries(AccessibilityInfo.addEventListener.mock.calls);

  listenersByEventName[eventName](true);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('removes both listeners on unsubscribe', () => {
  const remove = jest.fn();
  AccessibilityInfo.addEventListener.mockReturnValue({ remove });
  const unsubscribe = accessibilityService.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});

it('queues an announcement', () => {
  accessibilityService.announce('3 results');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('3 results', {
    queue: true,
  });
});

it('moves the focus to an element', () => {
  const hostElement = { id: 'heading' };

  accessibilityService.moveFocus(hostElement);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(hostElement, 'focus');
});

it('ignores a focus move to an unmounted element', () => {
  accessibilityService.moveFocus(null);

  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});
