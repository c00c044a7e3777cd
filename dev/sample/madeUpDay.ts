import type { EntryContent } from '../../lib/entries/entry';
import type { LocalDate } from '../../lib/time/dates';
import { HOUR, instantAt, loggedTimeAt, MINUTE, type LoggedTime } from '../../lib/time/loggedTime';
import type { Dice } from './dice';
import {
  activity,
  bowelMovement,
  breakfast,
  episode,
  meal,
  positiveMoment,
  sleep,
  snack,
  supplement,
} from './madeUpEntries';

const HABITS = [
  { make: breakfast, hour: 7.5, chance: 0.85 },
  { make: bowelMovement, hour: 8.5, chance: 0.55 },
  { make: positiveMoment, hour: 10.5, chance: 0.45 },
  { make: meal, hour: 12, chance: 0.5 },
  { make: activity, hour: 15.5, chance: 0.45 },
  { make: episode, hour: 16.5, chance: 0.35 },
  { make: meal, hour: 17.5, chance: 0.7 },
  { make: episode, hour: 18, chance: 0.2 },
  { make: supplement, hour: 18.75, chance: 0.7 },
];

/** A day as a caregiver would log it, with the night before it. Some days have nothing at all. */
export function patchyDay(date: LocalDate, dice: Dice): EntryContent[] {
  if (dice.chance(0.13)) return [];
  const around = clockFor(date, dice);
  const daytime = HABITS.filter(({ chance }) => dice.chance(chance)).map(({ make, hour }) =>
    make(around(hour), dice),
  );
  const naps = dice.chance(0.25) ? [sleep(around(13), around(14.25), { isNap: true })] : [];
  return [...nightBefore(around, dice), ...daytime, ...naps];
}

/** A patchy day, topped up to an exact number of entries. */
export function busyDay(date: LocalDate, dice: Dice, entryCount: number): EntryContent[] {
  const around = clockFor(date, dice);
  const entries = patchyDay(date, dice);
  while (entries.length < entryCount) {
    const make = dice.pick([
      snack,
      snack,
      snack,
      supplement,
      episode,
      positiveMoment,
      activity,
      bowelMovement,
    ]);
    entries.push(make(around(dice.between(8, 18)), dice));
  }
  return entries;
}

/** Gives a time in the 45 minutes after an hour of the date. A negative hour is the evening before. */
type Clock = (hour: number) => LoggedTime;

function clockFor(date: LocalDate, dice: Dice): Clock {
  const midnight = instantAt(date, '00:00');
  return (hour) => loggedTimeAt(midnight + hour * HOUR + dice.between(0, 9) * 5 * MINUTE);
}

function nightBefore(around: Clock, dice: Dice): EntryContent[] {
  const bedtime = around(-4);
  const wakeTime = around(dice.pick([5.5, 6, 6.5]));
  if (dice.chance(0.15)) return [];
  if (dice.chance(0.12)) return [sleep(bedtime, around(-1)), sleep(around(0.25), wakeTime)];
  if (dice.chance(0.35)) {
    return [
      sleep(bedtime, wakeTime, {
        nightWakes: [{ at: around(2), minutes: dice.pick([10, 20, 40]) }],
      }),
    ];
  }
  return [sleep(bedtime, wakeTime, { sleptThrough: dice.chance(0.7) })];
}
