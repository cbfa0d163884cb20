import { coordinatesSchema } from '@treadcast/common';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const locationStateSchema = z.object({
  /** Selected on the map. It takes precedence over `deviceLocation`. */
  selectedLocation: coordinatesSchema.nullable(),
  /** The last position that the device reported; null without the permission. */
  deviceLocation: coordinatesSchema.nullable(),
});

export const useLocationStore = createPersistedStore('location', locationStateSchema, {
  selectedLocation: null,
  deviceLocation: null,
});
