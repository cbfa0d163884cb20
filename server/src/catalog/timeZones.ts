import type { Coordinates, Network } from '@treadcast/common';
// The default entry merges zones with equal rules, and puts Creston, BC in America/Phoenix.
import { find as findZonesAt } from 'geo-tz/all';
import moment from 'moment-timezone';

/** The zone database lists these under Canada only because parts of Canada share their rules. */
const FOREIGN_ZONES_OF_CANADA = ['America/Panama', 'America/Phoenix', 'America/Puerto_Rico'];

const ZONES_BY_COUNTRY = {
  US: moment.tz.zonesForCountry('US'),
  CA: moment.tz.zonesForCountry('CA').filter(zone => !FOREIGN_ZONES_OF_CANADA.includes(zone)),
};

/** Returns the IANA zone at the coordinates, or undefined if they are outside `country`. */
export function findTimeZone(
  { lat, lon }: Coordinates,
  country: Network['country'],
): string | undefined {
  return findZonesAt(lat, lon).find(zone => ZONES_BY_COUNTRY[country].includes(zone));
}
