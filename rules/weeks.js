// Calendar days and weeks as the gym's wall clock shows them. A time is an ISO string or ms.

export const DAY_MS = 24 * 60 * 60 * 1000;

// Day 0, 1 January 1970, was a Thursday.
const MONDAY_SHIFT = 3;

// A change of the clocks can make a week a little longer than seven days.
const LONGEST_WEEK_MS = 8 * DAY_MS;

// Building a formatter costs far more than using one.
const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    const parts = {timeZone, year: 'numeric', month: 'numeric', day: 'numeric'};
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', parts));
  }
  return formatters.get(timeZone);
}

const weekOfDay = day => Math.floor((day + MONDAY_SHIFT) / 7);

/** Consecutive dates have consecutive numbers. */
export function dayNumber(time, timeZone) {
  const [month, day, year] = formatterFor(timeZone).format(new Date(time)).match(/\d+/g);
  return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
}

/** Consecutive weeks, Monday to Sunday, have consecutive numbers, across New Year too. */
export const weekNumber = (time, timeZone) => weekOfDay(dayNumber(time, timeZone));

/** The sessions that started in the same week as `time`, in the order given. */
export function sessionsInWeekOf(sessions, time, timeZone) {
  const week = weekNumber(time, timeZone);
  const moment = new Date(time).getTime();
  return sessions.filter(
    ({startedAt}) =>
      // The cheap comparison keeps a long history away from the formatter.
      Math.abs(Date.parse(startedAt) - moment) < LONGEST_WEEK_MS &&
      weekNumber(startedAt, timeZone) === week,
  );
}

/** Monday to Sunday of this week, each as `{trained, isToday}`. */
export function weekSoFar(sessions, now, timeZone) {
  const today = dayNumber(now, timeZone);
  const monday = weekOfDay(today) * 7 - MONDAY_SHIFT;
  const trainedDays = sessionsInWeekOf(sessions, now, timeZone).map(({startedAt}) =>
    dayNumber(startedAt, timeZone),
  );
  return Array.from({length: 7}, (_, weekday) => ({
    trained: trainedDays.includes(monday + weekday),
    isToday: monday + weekday === today,
  }));
}
