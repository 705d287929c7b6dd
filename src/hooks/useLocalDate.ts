import { useEffect, useReducer } from 'react';
import { getLocalDate, getMsUntilMidnight } from '@/core/dates';
import { useServices } from '@/services/ServicesContext';
import { useAppStateChange } from './useAppStateChange';

/** Returns today's date, and renders the caller again at midnight and on foreground. */
export function useLocalDate(): string {
  const { clock } = useServices();
  const [refreshCount, refreshDate] = useReducer((count: number) => count + 1, 0);
  useAppStateChange(refreshDate);
  useEffect(() => {
    const timer = setTimeout(refreshDate, getMsUntilMidnight(clock));
    return () => clearTimeout(timer);
  }, [clock, refreshCount]);
  return getLocalDate(clock);
}
