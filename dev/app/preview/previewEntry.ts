import { registerApp } from '@treadcast/mobile/src/registerApp';
import { hydrateStores } from '@treadcast/mobile/src/stores/hydrateStores';
import { completeOnboarding, useSettingsStore } from '@treadcast/mobile/src/stores/settingsStore';
import { showToast } from '@treadcast/mobile/src/stores/toastStore';
import { AppRegistry } from 'react-native';
import { z } from 'zod';
import { ASHEVILLE } from '../FakeLocationService';
import { createFakeServices } from '../fakeServices';
import { followDevClock } from '../followDevClock';
import { emulateFontScale } from './emulateFontScale';

/** The preview's query parameters. */
const optionsSchema = z.object({
  apiUrl: z.url().prefault(import.meta.env.VITE_API_URL),
  lat: z.coerce.number().default(ASHEVILLE.lat),
  lon: z.coerce.number().default(ASHEVILLE.lon),
  location: z.enum(['denied', 'unavailable']).optional(),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  /** The link that launches the app, such as `treadcast://watched/summary`. */
  link: z.string().optional(),
  country: z.string().default('US'),
  onboarding: z.literal('skip').optional(),
  fontScale: z.coerce.number().optional(),
});

const options = optionsSchema.parse(
  Object.fromEntries(new URLSearchParams(window.location.search)),
);

const services = createFakeServices(options.apiUrl);
services.location.position = options.location ?? { lat: options.lat, lon: options.lon };
services.locale.country = options.country;
services.notifier.permission = options.notifications;
// The preview has no notification center.
services.push.onMessage(async ({ title, body }) => showToast(`${title}\n${body}`));
// For the browser's console and the end-to-end tests.
Object.assign(window, { fakeServices: services });

await Promise.all([followDevClock(services.http, services.clock), hydrateStores()]);
if (options.onboarding === 'skip' && !useSettingsStore.getState().hasCompletedOnboarding) {
  completeOnboarding(services.locale);
}
if (options.fontScale) {
  emulateFontScale(options.fontScale);
}

registerApp(services);
AppRegistry.runApplication('Treadcast', {
  rootTag: document.getElementById('root'),
  initialProps: { initialUrl: options.link },
});
