import {
  ALERT_TYPES,
  HOUR_MS,
  VERDICT_MIN_SCORES,
  type AlertFlags,
  type AlertType,
  type Tier,
  type Verdict,
} from '@treadcast/common';
import type { Outlook } from './outlook.ts';

export const ALERT_COOLDOWN_MS = 12 * HOUR_MS;
const MAX_WEATHER_AGE_MS = 6 * HOUR_MS;

export const ALERT_RULES = {
  ready: { flag: 'readyAlert', requiresPro: false, minVerdict: 'RIDEABLE' },
  prime: { flag: 'primeAlert', requiresPro: true, minVerdict: 'PRIME' },
  rain: { flag: 'rainWarning', requiresPro: true, minVerdict: 'RIDEABLE' },
} as const;

/** Kept per installation and network. */
export interface AlertState {
  updatedAtMs: number | null;
  /** The last verdict that was observed. Null until the network has an estimate. */
  verdict: Verdict | null;
  lastNotifiedVerdict: Verdict | null;
  sentAtMs: Record<AlertType, number | null>;
}

type RuleOutlook = Pick<Outlook, 'observedAtMs' | 'modelTimeMs' | 'verdict' | 'rain'>;

export function isWeatherCurrent(modelTimeMs: number, nowMs: number): boolean {
  return nowMs - modelTimeMs <= MAX_WEATHER_AGE_MS;
}

export function listEnabledAlertTypes(
  watch: AlertFlags & { muted: boolean },
  { tier, enabledAlerts }: { tier: Tier; enabledAlerts: AlertFlags },
): AlertType[] {
  return ALERT_TYPES.filter(type => {
    const { flag, requiresPro } = ALERT_RULES[type];
    return !watch.muted && watch[flag] && enabledAlerts[flag] && (tier === 'pro' || !requiresPro);
  });
}

function reachesMinVerdict(type: AlertType, verdict: Verdict): boolean {
  return VERDICT_MIN_SCORES[verdict] >= VERDICT_MIN_SCORES[ALERT_RULES[type].minVerdict];
}

export function isAlertTrue(type: AlertType, { verdict, rain }: RuleOutlook): boolean {
  return reachesMinVerdict(type, verdict) && (type !== 'rain' || rain !== null);
}

function isAlertDue(type: AlertType, state: AlertState, outlook: RuleOutlook): boolean {
  const elapsedMs = outlook.observedAtMs - (state.sentAtMs[type] ?? -Infinity);
  if (elapsedMs < ALERT_COOLDOWN_MS || !isAlertTrue(type, outlook)) {
    return false;
  }
  // A rain warning reports a condition, and the other alerts report a change of verdict.
  return type === 'rain' || (state.verdict !== null && !reachesMinVerdict(type, state.verdict));
}

/**
 * Returns the alerts to send and the state to store with them, or null if nothing changes. The
 * verdict is tracked for disabled types too, so that enabling one never reports an old change.
 */
export function evaluateAlerts(
  state: AlertState,
  outlook: RuleOutlook,
  enabledTypes: readonly AlertType[],
): { dueTypes: AlertType[]; nextState: AlertState } | null {
  const { observedAtMs, modelTimeMs, verdict } = outlook;
  // A new watch or a concurrent pass can store a later observation than this pass has read.
  const isSuperseded = state.updatedAtMs !== null && state.updatedAtMs > observedAtMs;
  if (isSuperseded || !isWeatherCurrent(modelTimeMs, observedAtMs)) {
    return null;
  }
  const dueTypes = enabledTypes.filter(type => isAlertDue(type, state, outlook));
  if (dueTypes.length === 0 && verdict === state.verdict) {
    return null;
  }
  const sentAtMs = { ...state.sentAtMs };
  for (const type of dueTypes) {
    sentAtMs[type] = observedAtMs;
  }
  const lastNotifiedVerdict = dueTypes.length > 0 ? verdict : state.lastNotifiedVerdict;
  return {
    dueTypes,
    nextState: { updatedAtMs: observedAtMs, verdict, lastNotifiedVerdict, sentAtMs },
  };
}
