import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** The result of a stable `getValue` that depends on the time. Re-renders only when the result changes. */
export function useClockValue<Value extends string | number>(getValue: () => Value): Value {
  const [value, setValue] = useState(getValue);
  useEffect(() => {
    const interval = setInterval(() => setValue(getValue()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getValue]);
  return value;
}
