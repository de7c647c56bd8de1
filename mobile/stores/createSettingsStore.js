import { REGION_CODES } from '@baeumgil/core';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore.js';

const settingsSchema = z.object({
  locationEnabled: z.boolean().default(false),
  // Distinguishes "turned off by the user" from "never asked"; only the latter lets Nearby ask.
  hasDisabledLocation: z.boolean().default(false),
  pushNoticesEnabled: z.boolean().default(false),
  homeRegion: z.enum(REGION_CODES).nullable().default(null),
  centerAlertsEnabled: z.boolean().default(false),
  radiusKm: z.literal([1, 3, 5, 10]).default(3),
  pushToken: z.string().nullable().default(null),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  colorBlindModeEnabled: z.boolean().default(false),
  language: z.enum(['system', 'ko', 'en']).default('system'),
});

export function createSettingsStore(context) {
  return createPersistedStore(context, {
    key: 'settings',
    schema: settingsSchema,
    createActions: (set) => ({
      updateSettings(changedSettings) {
        set(changedSettings);
      },
    }),
  });
}
