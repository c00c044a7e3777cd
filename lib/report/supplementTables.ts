import { formatDose } from '../entries/entryWords';
import { groupBy } from '../insights/groupBy';
import { NEVER_RECORDED } from '../insights/words/seriesWords';
import { compareNames, nameKey } from '../text/names';
import { counted } from '../text/phrases';
import { markup, type Markup } from './markup';
import type { Report } from './report';

/** What page 1 has room for. */
const MOST_SUPPLEMENTS = 3;
const MOST_DOSES = 3;

export function mostLoggedSupplements(report: Report): Markup {
  const uses = supplementUses(report);
  if (uses.length === 0) return markup`<p>${NEVER_RECORDED}</p>`;

  const shown = uses
    .slice(0, MOST_SUPPLEMENTS)
    .map((use) => ({ ...use, doses: use.doses.slice(0, MOST_DOSES) }));
  const hasMore =
    uses.length > MOST_SUPPLEMENTS || uses.some((use) => use.doses.length > MOST_DOSES);
  return markup`${usesTable(shown)}
    ${hasMore && markup`<p class="quiet">More names or doses are under “All supplements”.</p>`}`;
}

export function allSupplements(report: Report): Markup {
  const uses = supplementUses(report);
  return uses.length === 0 ? markup`` : markup`<h2>All supplements</h2>${usesTable(uses)}`;
}

function usesTable(uses: SupplementUse[]): Markup {
  const rows = uses.map(
    ({ name, entries, days, doses }) => markup`<tr>
      <td><div class="name">${name}</div></td>
      <td>${counted(entries, 'time')} on ${counted(days, 'day')}</td>
      <td>${doses.map(({ dose, times }) => `${dose} (${times}×)`).join('; ')}</td>
    </tr>`,
  );
  return markup`<table>
    <thead><tr><th>Name</th><th style="width: 22%">Logged</th><th>Doses, latest first</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

type SupplementUse = {
  name: string;
  entries: number;
  days: number;
  /** As logged, the most recent first, and never added up. */
  doses: { dose: string; times: number }[];
};

/** The most-logged first. */
function supplementUses({ log, locale }: Report): SupplementUse[] {
  const newestFirst = log.supplements
    .flatMap((entry) => entry.payload.items.map((item) => ({ entry, item })))
    .reverse();

  return [...groupBy(newestFirst, ({ item }) => nameKey(item.name)).values()]
    .map((uses) => ({
      name: uses[0].item.name,
      entries: new Set(uses.map(({ entry }) => entry.id)).size,
      days: new Set(uses.map(({ entry }) => entry.date)).size,
      doses: [...groupBy(uses, ({ item }) => formatDose(item, locale))].map(([dose, same]) => ({
        dose,
        times: same.length,
      })),
    }))
    .sort(
      (first, second) => second.entries - first.entries || compareNames(first.name, second.name),
    );
}
