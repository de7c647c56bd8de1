import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { hapticsService } from '../hapticsService.js';

jest.mock('expo-haptics');

const { playFeedback, expectedEffect } = {
  android: { playFeedback: performAndroidHapticsAsync, expectedEffect: 'virtual-key' },
  ios: { playFeedback: impactAsync, expectedEffect: 'light' },
}[Platform.OS];

it("plays the platform's light feedback", async () => {
  playFeedback.mockResolvedValue();

  await hapticsService.playLightImpact();

  expect(playFeedback).toHaveBeenLastCalledWith(expectedEffect);
});

it('resolves when the feedback fails', async () => {
  playFeedback.mockRejectedValue(new Error('A haptics engine is not available'));

  await expect(hapticsService.playLightImpact()).resolves.toBeUndefined();
});
