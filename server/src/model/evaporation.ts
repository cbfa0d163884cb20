import { clamp } from './clamp.ts';
import type { WeatherHour } from './weatherSeries.ts';

/** The hourly evaporation rate in still air, per kPa of vapor pressure deficit. */
const RATE_PER_KPA = 0.008;
/** The wind speed that doubles the still-air rate. */
const DOUBLING_WIND_KPH = 10;
/** Small, because most of the sun's effect is already in the warm, dry air of a clear day. */
const RATE_PER_WM2 = 0.000004;

/** How much more vapor the air can hold, from the Tetens equation for saturation pressure. */
function getVaporPressureDeficitKpa({ tempC, humidityPct }: WeatherHour): number {
  const saturationKpa = 0.6108 * Math.exp((17.27 * tempC) / (tempC + 237.3));
  return saturationKpa * (1 - clamp(humidityPct, 0, 100) / 100);
}

/** The exponential rate, per hour, at which the air removes wetness. Never negative. */
export function getAirEvaporationRate(weather: WeatherHour): number {
  const windMultiplier = 1 + Math.max(0, weather.windKph) / DOUBLING_WIND_KPH;
  return RATE_PER_KPA * getVaporPressureDeficitKpa(weather) * windMultiplier;
}

/** The rate that the sun adds on exposed tread. Never negative. */
export function getSolarEvaporationRate({ solarWm2 }: WeatherHour): number {
  return RATE_PER_WM2 * Math.max(0, solarWm2);
}
