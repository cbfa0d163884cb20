import type { Coordinates } from '@treadcast/common';

export interface LocationService {
  /** Shows the system's prompt if it still can. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. `unavailable` covers a timeout and disabled location services. */
  getPosition(): Promise<Coordinates | 'denied' | 'unavailable'>;
}
