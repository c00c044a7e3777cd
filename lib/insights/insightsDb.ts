import { findEntry, findLoggingStart, listEntries } from '../entries/entriesDb';
import { ENTRY_TYPES } from '../entries/entry';
import type { Sql } from '../storage/database';
import { datesIn, lastDays, type DateRange, type LocalDate } from '../time/dates';
import { listChoices, type Choice } from './choices';
import { coverageOf, type Coverage } from './coverage';
import { reviewEvent, type EventReview } from './eventReview';
import { buildLog, datesBehindRange, type Log } from './log';
import { reviewRepeatedEvents, type RepeatedEvents, type RepeatedQuestion } from './repeatedEvents';
import type { Axis } from './series';
import { datesBehindWindows, type WindowHours } from './windows';

export type TrendLog = { log: Log; axis: Axis; choices: Choice[] };

async function loadLog(sql: Sql, childId: string, range: DateRange): Promise<Log> {
  return buildLog(await listEntries(sql, childId, datesBehindRange(range)));
}

export async function loadCoverage(
  sql: Sql,
  childId: string,
  range: DateRange,
): Promise<Coverage[]> {
  const log = await loadLog(sql, childId, range);
  const dates = datesIn(range);
  return ENTRY_TYPES.map((type) => coverageOf(log, type, dates));
}

/** Read once for a range. Choosing another factor or outcome needs no further read. */
export async function loadTrendLog(
  sql: Sql,
  childId: string,
  days: number,
  today: LocalDate,
): Promise<TrendLog> {
  const range = lastDays(days, today);
  const log = await loadLog(sql, childId, range);
  const axis = { dates: datesIn(range), today };
  return { log, axis, choices: listChoices(log, axis) };
}

/** Null when the entry is gone, or is another child's. */
export async function loadEventReview(
  sql: Sql,
  childId: string,
  eventId: string,
  hours: WindowHours,
): Promise<EventReview | null> {
  const event = await findEntry(sql, childId, eventId);
  if (!event) return null;
  const entries = await listEntries(
    sql,
    childId,
    datesBehindWindows({ from: event.date, to: event.date }, hours),
  );
  return reviewEvent(buildLog(entries), event, hours, await findLoggingStart(sql, childId));
}

export async function loadRepeatedEvents(
  sql: Sql,
  childId: string,
  question: RepeatedQuestion,
): Promise<RepeatedEvents> {
  const entries = await listEntries(
    sql,
    childId,
    datesBehindWindows(question.range, question.hours),
  );
  return reviewRepeatedEvents(buildLog(entries), question, await findLoggingStart(sql, childId));
}
