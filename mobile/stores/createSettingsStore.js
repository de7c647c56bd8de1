import { REGION_CODES } from '@baeumgil/core';
import { z } from 'zod';

import { LANGUAGE_OPTIONS, RADIUS_OPTIONS_KM, THEME_OPTIONS } from '../constants/settingOptions.js';
import { createPersistedStore } from './createPersistedStore.js';

const settingsSchema = z.object({
  locationEnabled: z.boolean().default(false),
  // Distinguishes "turned off by the user" from "never asked"; only the latter lets Nearby ask.
  hasDisabledLocation: z.boolean().default(false),
  pushNoticesEnabled: z.boolean().default(false),
  homeRegion: z.enum(REGION_CODES).nullable().default(null),
  centerAlertsEnabled: z.boolean().default(false),
  radiusKm: z.literal(RADIUS_OPTIONS_KM).default(3),
  pushToken: z.string().nullable().default(null),
  theme: z.enum(THEME_OPTIONS).default('system'),
  colorBlindModeEnabled: z.boolean().default(false),
  language: z.enum(LANGUAGE_OPTIONS).default('system'),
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
