import { focusManager } from '@tanstack/react-query';
import { MINUTE_MS } from '@treadcast/common';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

const POLL_INTERVAL_MS = 10_000;

function subscribeToTime(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The current time in milliseconds, floored to the minute. The caller renders when it changes. */
export function useNow(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToTime,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}
