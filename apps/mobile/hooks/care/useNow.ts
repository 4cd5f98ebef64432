import { useEffect, useState } from 'react';

import { useOnForeground } from '@/hooks/useOnForeground';
import { toIsoDate } from '@/lib/rules/dates';

const TICK_MS = 30_000;

function useClock<T>(read: () => T): T {
  const [reading, setReading] = useState(read);
  useOnForeground(() => setReading(read()));
  useEffect(() => {
    const timer = setInterval(() => setReading(read()), TICK_MS);
    return () => clearInterval(timer);
  }, [read]);
  return reading;
}

const readNow = () => Date.now();
const readToday = () => toIsoDate(Date.now());

export const useNow = () => useClock(readNow);

/** The local date, which turns at midnight on a screen that was left open. */
export const useToday = () => useClock(readToday);
