export const DISCLAIMER =
  'Conditions are estimates made from weather, not trail reports. Closures and the land manager’s guidance always come first. If you’re leaving ruts, turn around.';

export const WEATHER_CREDIT = {
  label: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};
