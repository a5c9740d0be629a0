import {weekNumber} from './weeks.js';

const SESSIONS_PER_STREAK_WEEK = 2;

function longestStreak(startedAts, timeZone) {
  const sessionsByWeek = new Map();
  for (const startedAt of startedAts) {
    const week = weekNumber(startedAt, timeZone);
    sessionsByWeek.set(week, (sessionsByWeek.get(week) ?? 0) + 1);
  }
  const isStreakWeek = week => sessionsByWeek.get(week) >= SESSIONS_PER_STREAK_WEEK;

  let longest = 0;
  for (const first of sessionsByWeek.keys()) {
    if (!isStreakWeek(first - 1)) {
      let length = 0;
      while (isStreakWeek(first + length)) {
        length += 1;
      }
      longest = Math.max(longest, length);
    }
  }
  return longest;
}

/** The trophy kinds that a whole history has earned, from its sessions' start times in any order. */
export function earnedTrophies(startedAts, timeZone) {
  const streak = longestStreak(startedAts, timeZone);
  const earned = {
    streak_4w: streak >= 4,
    streak_12w: streak >= 12,
    sessions_50: startedAts.length >= 50,
    sessions_100: startedAts.length >= 100,
  };
  return Object.keys(earned).filter(kind => earned[kind]);
}
