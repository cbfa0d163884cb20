import type { Coordinates } from '@treadcast/common';
import type { LocationService } from '@treadcast/mobile/src/services/location/types';

export const ASHEVILLE: Coordinates = { lat: 35.6, lon: -82.55 };

export class FakeLocationService implements LocationService {
  position: Awaited<ReturnType<LocationService['getPosition']>> = ASHEVILLE;

  async requestPermission() {
    return this.position !== 'denied';
  }

  async getPosition() {
    return this.position;
  }
}
