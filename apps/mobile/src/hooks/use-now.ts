import { MINUTE_MS } from '@pouch/shared/days';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useAccount } from './use-account';

/** The time, with a new render at each whole minute after `since`. */
export function useNow(since = 0): number {
  const { device } = useAccount();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const now = device.now();
  useEffect(() => device.after(MINUTE_MS - (Math.abs(now - since) % MINUTE_MS), tick));
  // Timers stand still while the app is in the background.
  useEffect(() => focusManager.subscribe(() => tick()), []);
  return now;
}
