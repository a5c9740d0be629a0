// The only parts that redraw every second.
import {formatClock, secondsLeft} from '../../../../rules/restTimer.js';
import {useSeconds} from '../../../src/hooks/useSeconds';

/** Text: the time since the workout began. */
export function Elapsed({startedAt}) {
  const start = Date.parse(startedAt);
  return formatClock(Math.max(0, Math.floor((useSeconds(start) - start) / 1000)));
}

export const useRestLeft = rest => secondsLeft(rest, useSeconds(rest.endsAt));
