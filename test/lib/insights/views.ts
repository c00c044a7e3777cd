import { EVENT_FILTERS } from '../../../lib/insights/eventFilters';
import { reviewEvent } from '../../../lib/insights/eventReview';
import { buildLog } from '../../../lib/insights/log';
import { measure } from '../../../lib/insights/measures';
import { reviewRepeatedEvents } from '../../../lib/insights/repeatedEvents';
import { buildSeries } from '../../../lib/insights/series';
import { buildTrend } from '../../../lib/insights/trend';
import { rowTitle } from '../../../lib/insights/words/reviewWords';
import { datesIn, lastDays } from '../../../lib/time/dates';
import { MON, SUN } from '../../builders';

export const MILK = measure('ingredient', 'Milk');
export const EPISODES = measure('episodes');
export const NIGHT_SLEEP = measure('nightSleep');
export const NIGHT_WAKINGS = measure('nightWakings');

/** By default, Monday to Sunday, and Sunday is today. */
export function axisOf(days = 7, today = SUN) {
  return { dates: datesIn(lastDays(days, today)), today };
}

export function seriesOf(asked, entries, axis = axisOf()) {
  return buildSeries(buildLog(entries), asked, axis);
}

export function dayOf(asked, entries, date = MON) {
  return seriesOf(asked, entries, axisOf(1, date)).days[0];
}

export function read(asked, entries, date = MON) {
  return dayOf(asked, entries, date).reading;
}

export function comparisonOf(factor, outcome, entries, axis = axisOf()) {
  return buildTrend(buildLog(entries), { factors: [factor], outcome }, axis).factors[0].comparison;
}

export function reviewOf(event, others, { hours = 24, loggingStart = 0 } = {}) {
  const review = reviewEvent(buildLog([event, ...others]), event, hours, loggingStart);
  return { ...review, lane: (type) => review.lanes.find((lane) => lane.type === type) };
}

export function repeatedOf(
  entries,
  { filter = 'Challenging, any intensity', hours = 24, loggingStart = 0 } = {},
) {
  const question = {
    filter: EVENT_FILTERS.find(({ label }) => label === filter),
    range: lastDays(30, SUN),
    hours,
    today: SUN,
  };
  const result = reviewRepeatedEvents(buildLog(entries), question, loggingStart);
  const rows = Object.fromEntries(
    result.groups.flatMap((group) => group.rows).map((row) => [rowTitle(row), row]),
  );
  return { ...result, rows };
}
