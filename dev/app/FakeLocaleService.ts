import type { LocaleService } from '@treadcast/mobile/src/services/types';

export class FakeLocaleService implements LocaleService {
  country = 'US';
  is24HourClock = false;

  getCountry() {
    return this.country;
  }

  getTimeZone() {
    return 'America/New_York';
  }

  uses24HourClock() {
    return this.is24HourClock;
  }
}
