import {useEffect, useReducer} from 'react';

/** The time in ms, renewed whenever a whole number of seconds lies between it and `anchor`. */
export function useSeconds(anchor) {
  const [, redraw] = useReducer(count => count + 1, 0);
  useEffect(() => {
    let timer;
    function wait() {
      const untilNext = (((anchor - Date.now()) % 1000) + 1000) % 1000 || 1000;
      timer = setTimeout(() => {
        redraw();
        wait();
      }, untilNext);
    }
    wait();
    return () => clearTimeout(timer);
  }, [anchor]);
  return Date.now();
}
