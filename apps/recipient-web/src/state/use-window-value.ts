import { useLayoutEffect, useState } from 'preact/hooks';

/** Returns `readValue()`, read again on each window event in `eventNames`. Both must be module constants. */
export function useWindowValue<T>(eventNames: readonly string[], readValue: () => T): T {
  const [value, setValue] = useState(readValue);
  useLayoutEffect(() => {
    function updateValue(): void {
      setValue(readValue());
    }
    eventNames.forEach((eventName) => addEventListener(eventName, updateValue));
    return () => eventNames.forEach((eventName) => removeEventListener(eventName, updateValue));
  }, [eventNames, readValue]);
  return value;
}
