import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { DEVICE_TIME_ZONE, MINUTE_MS, toLocalDate } from '@/domain/core/time';

/** Returns the current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    const subscription = AppState.addEventListener('change', () => setNow(Date.now()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}

export function useToday(timeZone = DEVICE_TIME_ZONE): string {
  return toLocalDate(useNow(), timeZone);
}
