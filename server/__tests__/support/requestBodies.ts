export const ALL_ALERTS = { readyAlert: true, primeAlert: true, rainWarning: true };

export function buildSettings(overrides = {}) {
  return {
    pushToken: 'push-token',
    timeZone: 'America/New_York',
    units: 'imperial',
    clock: '12h',
    enabledAlerts: ALL_ALERTS,
    roundupEnabled: true,
    roundupArea: null,
    ...overrides,
  };
}
