import { ENTRY_TYPES } from '../../lib/entries/entry';
import { loadReport } from '../../lib/report/reportDb';
import { reportDocument } from '../../lib/report/reportDocument';
import { reportFileName, reportRequestSchema } from '../../lib/report/reportRequest';
import {
  episode,
  LOCALE,
  meal,
  MINA,
  night,
  positiveMoment,
  SAT,
  SUN,
  supplement,
  THEO,
  TUE,
} from '../builders';
import { fakePhone } from '../fakePhone';

const request = { from: TUE, to: SAT, sections: ENTRY_TYPES };

async function print(entries, { sections = ENTRY_TYPES, child = MINA, locale = {} } = {}) {
  const { database } = await fakePhone({ children: [MINA, THEO], entries });
  const document = reportDocument(
    await loadReport(
      database,
      { ...request, sections },
      { child, today: SUN, locale: { ...LOCALE, ...locale } },
    ),
  );
  const [firstPage, tables] = document.html
    .split('</section>')
    .map((html) => html.replace(/(<[^>]*>|\s)+/g, ' '));
  return { ...document, firstPage, tables };
}

describe('page 1', () => {
  test('names the child, their age and the range', async () => {
    const { firstPage } = await print([], { child: { ...MINA, birthDate: '2020-05-01' } });

    expect(firstPage).toContain('Mina Age 6 years · 5 May 2026 to 9 May 2026');
  });

  test('counts both end dates, and no others', async () => {
    const { firstPage } = await print(
      ['Mon 23:59', 'Tue 00:00', 'Sat 23:59', 'Sun 00:00'].map((at) => meal({ at })),
    );

    expect(firstPage).toContain('Meals 2 of 5 days recorded');
  });

  test('counts the night that began the evening before the range', async () => {
    expect((await print([night('Mon 21:00', 'Tue 07:00')])).firstPage).toContain(
      'Night sleep 1 of 5 days recorded',
    );
  });

  test('gives no count for a type that was never recorded', async () => {
    expect((await print([])).firstPage).toContain(
      'Challenging episodes Not recorded on any of these days.',
    );
  });

  test('shows doses as logged, never added across units', async () => {
    const { firstPage } = await print([
      supplement({ at: 'Tue 19:00' }),
      supplement({ at: 'Wed 19:00', dose: 10, unit: 'mcg' }),
    ]);

    expect(firstPage).toContain('10 mcg (1×); 400 IU (1×)');
  });
});

describe('a section that is left out', () => {
  const entries = [episode({ at: 'Wed 09:00', context: 'At school' })];

  test('reads "Not included" wherever it would have been', async () => {
    const { firstPage } = await print(entries, { sections: ['meal'] });

    expect(firstPage.match(/(?<=Behavior |Challenging episodes )\w+ \w+/g)).toEqual(
      Array(3).fill('Not included'),
    );
  });

  test('has none of its entries printed', async () => {
    expect((await print(entries, { sections: ['meal'] })).html).not.toContain('At school');
  });
});

test('an episode is a row of its time, intensity, context, what was tried, outcome and note', async () => {
  const { tables } = await print([
    episode({
      at: 'Wed 16:05',
      intensity: 4,
      context: 'Shop',
      tried: 'Headphones',
      outcome: 'Settled',
      note: 'Tired',
    }),
  ]);

  expect(tables).toContain('Wed 6 May 16:05 4 Shop Headphones Settled Tired');
});

test.each([
  ['Not recorded', []],
  ['None logged', [positiveMoment({ at: 'Wed 09:00' })]],
])('an empty table of episodes can read "%s"', async (words, entries) => {
  expect((await print(entries)).tables).toContain(`Challenging episodes ${words}`);
});

test('a night whose morning is after the range is not listed', async () => {
  expect((await print([night('Sat 21:00', 'Sun 07:00')])).tables).not.toContain('21:00');
});

test('times follow a 12-hour phone', async () => {
  expect(
    (await print([meal({ at: 'Wed 16:05' })], { locale: { uses24HourClock: false } })).tables,
  ).toContain('4:05 PM');
});

test('markup in a note or a name prints as typed', async () => {
  const typed = '<img src=x>';

  const { html } = await print([supplement({ at: 'Wed 09:00', name: typed, note: typed })], {
    child: { ...MINA, name: typed },
  });

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('nothing of another child is printed', async () => {
  expect(
    (await print([meal({ at: 'Wed 09:00', name: 'Pancakes', child: THEO })])).html,
  ).not.toContain('Pancakes');
});

test.each([
  ['US', 612],
  ['DE', 595],
])('paper in %s is %i points wide', async (region, width) => {
  expect((await print([], { locale: { region } })).paper.width).toBe(width);
});

test.each([
  ['../Zoë/B 🙂', 'Daylark-Zoë-B-2026-05-05-to-2026-05-09.pdf'],
  ['❤️', 'Daylark-2026-05-05-to-2026-05-09.pdf'],
])('the name "%s" makes a safe file name', (name, fileName) => {
  expect(reportFileName(name, request)).toBe(fileName);
});

describe('a request', () => {
  test('may cover exactly a year', () => {
    expect(reportRequestSchema(SUN).safeParse({ ...request, from: '2025-05-10' }).success).toBe(
      true,
    );
  });

  test.each([
    [{ from: SUN }, /after the last day/],
    [{ from: '2025-05-09' }, /up to a year/],
    [{ to: '2026-05-11' }, /future/],
    [{ sections: [] }, /at least one/],
  ])('with %j is refused', (change, cause) => {
    expect(
      reportRequestSchema(SUN).safeParse({ ...request, ...change }).error.issues[0].message,
    ).toMatch(cause);
  });
});
