import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday, type CalendarDate } from './calendarDate';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the device's date, and re-renders when the app returns to the foreground on a new day. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
