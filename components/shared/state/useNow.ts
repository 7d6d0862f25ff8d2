import { useSyncExternalStore } from 'react';
import { MS_PER_MINUTE, type Wall } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useProjectState } from './project';

function everyFewSeconds(listener: () => void) {
  const timer = setInterval(listener, MS_PER_MINUTE / 6);
  return () => clearInterval(timer);
}

/** The project's wall clock. It renders again when the minute changes. */
export function useNow(): Wall {
  const zone = useProjectState((state) => state.plan.calendar.zone);
  return useSyncExternalStore(everyFewSeconds, () => wallAt(zone, Date.now()));
}
