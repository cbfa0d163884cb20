import { alertFlagsSchema, CLOCK_FORMATS, RADIUS_OPTIONS, UNIT_SYSTEMS } from '@treadcast/common';
import { z } from 'zod';
import type { LocaleService } from '../services/types';
import { DEFAULT_ALERT_FLAGS } from '../utils/watchEdits';
import { createPersistedStore } from './createPersistedStore';

const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  units: z.enum(UNIT_SYSTEMS),
  clock: z.enum(CLOCK_FORMATS),
  radius: z.literal(RADIUS_OPTIONS),
  appearance: z.enum(['system', 'light', 'dark']),
  enabledAlerts: alertFlagsSchema,
  roundupEnabled: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore('settings', settingsSchema, {
  hasCompletedOnboarding: false,
  units: 'imperial',
  clock: '12h',
  radius: 25,
  appearance: 'system',
  enabledAlerts: DEFAULT_ALERT_FLAGS,
  roundupEnabled: true,
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

/** Ends onboarding, and sets the first units and clock from the device's region. */
export function completeOnboarding(locale: LocaleService): void {
  updateSettings({
    hasCompletedOnboarding: true,
    units: locale.getCountry() === 'US' ? 'imperial' : 'metric',
    clock: locale.uses24HourClock() ? '24h' : '12h',
  });
}
