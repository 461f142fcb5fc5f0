import { createChartStore } from '../src/hooks/chart/chart-store';

const subjects = [
  {
    ...{ sport: 'nba', season: 2027, markets: ['pts'], telling: ['pts'], teamId: 'nba-bos' },
    ...{ teammates: [], game: null, offers: [] },
    log: [30, 20, 25].map((pts, index) => ({
      ...{ gameId: `nba-${index}`, day: `2027-01-0${5 - index}`, season: 2027, usage: 30 },
      ...{ venue: index ? 'home' : 'away', stats: { pts } },
    })),
  },
];

test('the line leaves the sample as it was, and a filter leaves the terms', () => {
  const { getState: chart } = createChartStore({ subjects, address: {} });
  const { sample } = chart();
  chart().choose({ line: 24.5 });
  expect(chart().sample).toBe(sample);
  expect(chart().rate).toMatchObject({ hitCount: 2, sample: 3 });

  const { terms } = chart();
  chart().choose({ venue: 'home' });
  expect(chart().terms).toBe(terms);
  expect(chart().rate).toMatchObject({ hitCount: 1, sample: 2 });
});

test('a choice outranks the address only until the address has caught up', () => {
  const { getState: chart } = createChartStore({ subjects, address: { line: 20 } });
  const lineAfter = (line) => {
    chart().follow({ subjects, address: { line } });
    return chart().terms.line;
  };
  chart().choose({ line: 22 });
  expect([21, 22, 30].map(lineAfter)).toEqual([22, 22, 30]);
  expect(chart().unwritten).toEqual({});
});
