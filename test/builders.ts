import { createEntry } from '../lib/entries/entry';
import { WEEKDAYS } from '../lib/routines/plan';
import { instantOf } from '../lib/time/loggedTime';
import { resolveTime } from '../lib/time/timeDraft';

export const MINA = { id: 'mina', name: 'Mina', birthDate: null, color: null };
export const THEO = { id: 'theo', name: 'Theo', birthDate: null, color: null };
export const LOCALE = {
  uses24HourClock: true,
  decimalMark: '.',
  region: 'US',
  timeZone: 'Europe/Berlin',
};

export const MON = '2026-05-04';
export const TUE = '2026-05-05';
export const WED = '2026-05-06';
export const THU = '2026-05-07';
export const FRI = '2026-05-08';
export const SAT = '2026-05-09';
export const SUN = '2026-05-10';

const WEEK = { Mon: MON, Tue: TUE, Wed: WED, Thu: THU, Fri: FRI, Sat: SAT, Sun: SUN };

/** "Mon 20:00" or "2026-03-28 21:00" in the phone's zone, or either followed by an offset. */
export function time(text) {
  const [day, clock, offset] = text.split(' ');
  const date = WEEK[day] ?? day;
  return offset ? `${date}T${clock}:00${offset}` : resolveTime(date, clock, null);
}

export function instant(text) {
  return instantOf(time(text));
}

let built = 0;

function entry(type, { at = 'Mon 12:00', child = MINA, note = null, ...payload }) {
  return createEntry(`entry-${++built}`, child.id, { type, occurredAt: time(at), note, payload });
}

export function meal(fields = {}) {
  return entry('meal', { name: 'Lunch', ingredients: [], photoFile: null, ...fields });
}

export function supplement({ name = 'Vitamin D', dose = 400, unit = 'IU', ...fields } = {}) {
  return entry('supplement', { items: [{ name, dose, unit }], ...fields });
}

export function episode(fields = {}) {
  return entry('behavior', {
    kind: 'challenging',
    intensity: null,
    context: null,
    tried: null,
    outcome: null,
    ...fields,
  });
}

export function positiveMoment(fields = {}) {
  return episode({ kind: 'positive', ...fields });
}

export function activity(fields = {}) {
  return entry('activity', {
    name: 'Swimming',
    durationMin: 30,
    participation: 'full',
    rating: null,
    howItWent: null,
    ...fields,
  });
}

export function bowel(fields = {}) {
  return entry('bowel', { bristol: 4, color: 'brown', observations: null, ...fields });
}

/** With no end, it is in progress. */
export function night(from, to = null, fields = {}) {
  const blanks = { nightWakes: [], isNap: false, sleptThrough: false, observation: null };
  return entry('sleep', {
    at: from,
    bedtime: time(from),
    wakeTime: to && time(to),
    ...blanks,
    ...fields,
  });
}

export function nap(from, to = null) {
  return night(from, to, { isNap: true });
}

export function waking(at, minutes) {
  return { at: time(at), minutes };
}

export function plan({ child = MINA, ...fields } = {}) {
  return {
    id: `plan-${++built}`,
    childId: child.id,
    title: 'Evening supplement',
    entryType: 'supplement',
    timeOfDay: '19:00',
    weekdays: WEEKDAYS,
    reminderOn: false,
    reminderLeadMin: 0,
    active: true,
    appliesFrom: MON,
    ...fields,
  };
}
