// Dates as the phone's own clock shows them. A time is an ISO string or ms.
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';

/** "Today", "Yesterday", "Mon 4 Jan" or "4 Jan 2025" */
export const dayText = time =>
  ['Today', 'Yesterday'][differenceInCalendarDays(Date.now(), time)] ??
  format(time, isThisYear(time) ? 'EEE d MMM' : 'd MMM yyyy');

export const timeText = time => format(time, 'HH:mm');

export const axisDateText = (time, spansYears) => format(time, spansYears ? 'MMM yyyy' : 'd MMM');
