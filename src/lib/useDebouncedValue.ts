import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`. An object must be memoized. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    if (value === debouncedValue) return;
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, debouncedValue, scheduleUpdate]);

  return debouncedValue;
}
