import { nameKey } from '../text/names';
import type { LocalDate } from '../time/dates';

/** Something a question can be put to: an entry, a nap or a night. */
export type Source = { id: string; date: LocalDate; instant: number };

/** What one source says: how much of it there was, that there was none, or nothing at all. */
export type Answer = number | 'none' | 'blank' | 'inProgress';

/** The sources that show one thing, and beside them how much each shows. */
export type Sightings = { name: string | null; sources: Source[]; values: number[] };

/** Everything that a log says on one question. Each list is in time order. */
export type Evidence = {
  /** By name key. A question that takes no name has its sightings under null. */
  shown: Map<string | null, Sightings>;
  /** The sources that could have shown it, whether or not they do. */
  recorded: Source[];
  blank: Source[];
  inProgress: Source[];
};

export function ask<Asked extends Source>(
  sources: Asked[],
  answerOf: (source: Asked) => Answer,
): Evidence {
  const sightings = noSightings(null);
  const evidence: Evidence = {
    shown: new Map([[null, sightings]]),
    recorded: [],
    blank: [],
    inProgress: [],
  };
  for (const source of sources) {
    const answer = answerOf(source);
    if (answer === 'blank' || answer === 'inProgress') {
      evidence[answer].push(source);
      continue;
    }
    evidence.recorded.push(source);
    if (answer !== 'none') addSighting(sightings, source, answer);
  }
  return evidence;
}

/** Asks about every name in one pass. A source that lists any name answers for all of them. */
export function askByName<Asked extends Source>(
  sources: Asked[],
  namesOf: (source: Asked) => string[],
  valueOf: (source: Asked) => number,
): Evidence {
  const evidence: Evidence = { shown: new Map(), recorded: [], blank: [], inProgress: [] };
  // Folding a name is slow, and a log repeats the same few spellings thousands of times.
  const bySpelling = new Map<string, Sightings>();

  function sightingsOfNewSpelling(spelling: string): Sightings {
    const key = nameKey(spelling);
    const sightings = evidence.shown.get(key) ?? noSightings(spelling);
    evidence.shown.set(key, sightings);
    bySpelling.set(spelling, sightings);
    return sightings;
  }

  for (const source of sources) {
    const names = namesOf(source);
    evidence[names.length === 0 ? 'blank' : 'recorded'].push(source);
    for (const name of names) {
      const sightings = bySpelling.get(name) ?? sightingsOfNewSpelling(name);
      // Sources come oldest first, so the most recent spelling is the one left standing.
      sightings.name = name;
      const isListedTwice = sightings.sources.at(-1) === source;
      if (!isListedTwice) addSighting(sightings, source, valueOf(source));
    }
  }
  return evidence;
}

export function sightingsOf(evidence: Evidence, name: string | null): Sightings {
  return evidence.shown.get(name === null ? null : nameKey(name)) ?? noSightings(name);
}

function noSightings(name: string | null): Sightings {
  return { name, sources: [], values: [] };
}

function addSighting(sightings: Sightings, source: Source, value: number): void {
  sightings.sources.push(source);
  sightings.values.push(value);
}
