import {useEffect, useState} from 'react';

/** The time in ms, renewed whenever a whole number of seconds lies between it and `anchor`. */
export function useSeconds(anchor) {
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    const untilNext = (((anchor - Date.now()) % 1000) + 1000) % 1000 || 1000;
    const timer = setTimeout(() => setTicks(ticks + 1), untilNext);
    return () => clearTimeout(timer);
  }, [anchor, ticks]);
  return Date.now();
}
