import {
  buildWidgetSnapshot,
  DAY_MS,
  getWidgetEntryAt,
  HOUR_MS,
  toLocalTime,
  widgetSnapshotSchema,
} from '../src/index.ts';

const startTime = '2027-01-07T09:00:00-07:00';
const startMs = Date.parse(startTime);
const nowMs = startMs + 0.25 * HOUR_MS;
const modelTime = '2027-01-07T08:40:00-07:00';

function createWatch(name, conditions = {}) {
  return {
    network: { id: name.toLowerCase(), name },
    muted: false,
    conditions: {
      modelTime,
      nextRideableTime: null,
      forecastStartTime: startTime,
      forecastScores: Array(72).fill(90),
      ...conditions,
    },
  };
}

function createWatches(count) {
  return Array.from({ length: count }, (_, index) => createWatch(`N${index}`));
}

function getEntry(watches, timeMs = nowMs, clock = '12h') {
  return getWidgetEntryAt(buildWidgetSnapshot(watches, nowMs, clock), timeMs);
}

describe('rows', () => {
  test('two watches give both verdicts, model times and links', () => {
    const wetWatch = createWatch('Kingdom', {
      modelTime: '2027-01-07T10:15:00-05:00',
      forecastScores: [10],
    });
    expect(getEntry([createWatch('Fruita'), wetWatch]).rows).toEqual([
      {
        name: 'Fruita',
        url: 'treadcast://networks/fruita',
        verdict: 'PRIME',
        verdictLabel: 'PRIME',
        modelTimeLabel: 'Model time 8:40 AM',
      },
      {
        name: 'Kingdom',
        url: 'treadcast://networks/kingdom',
        verdict: 'STAY_OFF',
        verdictLabel: 'STAY OFF',
        modelTimeLabel: 'Model time 10:15 AM',
      },
    ]);
  });

  test('the first four watches are listed, with muted ones last', () => {
    const watches = createWatches(6).map((watch, index) => ({ ...watch, muted: index !== 5 }));
    expect(getEntry(watches).rows.map(row => row.name)).toEqual(['N5', 'N0', 'N1', 'N2']);
  });

  test('the verdict advances at the full hour', () => {
    const watches = [createWatch('Fruita', { forecastScores: [55, 65] })];
    expect(getEntry(watches, startMs + HOUR_MS - 1).rows[0].verdictLabel).toBe('CAUTION');
    expect(getEntry(watches, startMs + HOUR_MS).rows[0].verdictLabel).toBe('RIDEABLE');
  });

  test('the model time uses the 24-hour clock when it is selected', () => {
    const { rows } = getEntry([createWatch('Fruita')], nowMs, '24h');
    expect(rows[0].modelTimeLabel).toBe('Model time 08:40');
  });

  test.each(['-07:00', '-03:30'])('the model time gains its day at midnight in %s', offset => {
    const watches = [createWatch('Fruita', { modelTime: `2027-01-07T08:40:00${offset}` })];
    const midnightMs = Date.parse(`2027-01-08T00:00:00${offset}`);
    expect(getEntry(watches, midnightMs - 1).rows[0].modelTimeLabel).toBe('Model time 8:40 AM');
    expect(getEntry(watches, midnightMs).rows[0].modelTimeLabel).toBe('Model time Thu 8:40 AM');
  });

  test('after 72 hours there is no verdict, and the model time has its date', () => {
    expect(getEntry([createWatch('Fruita')], nowMs + 30 * DAY_MS).rows[0]).toMatchObject({
      verdict: null,
      verdictLabel: 'OUT OF DATE',
      modelTimeLabel: 'Model time Thu, Jan 7, 8:40 AM',
    });
  });

  test('the last entry has no verdict if the forecast outlasts the snapshot', () => {
    const watches = [createWatch('Fruita', { forecastStartTime: '2027-01-07T10:00:00-07:00' })];
    expect(getEntry(watches, nowMs + 30 * DAY_MS).rows[0].verdict).toBeNull();
  });

  test('a row is out of date after its last score', () => {
    const watches = [createWatch('Fruita', { forecastScores: [90] })];
    expect(getEntry(watches, startMs + HOUR_MS).rows[0].verdictLabel).toBe('OUT OF DATE');
  });

  test('an hour without a score has no estimate', () => {
    const watches = [createWatch('Fruita', { forecastScores: [90, null, 90] })];
    expect(getEntry(watches, startMs + HOUR_MS).rows[0].verdictLabel).toBe('NO ESTIMATE');
  });

  test('a watch without data is listed', () => {
    expect(getEntry([{ ...createWatch('Fruita'), conditions: null }]).rows).toMatchObject([
      { name: 'Fruita', verdictLabel: 'NO ESTIMATE', modelTimeLabel: 'Tap to update' },
    ]);
  });
});

describe('summary', () => {
  const dryingWatch = createWatch('Kingdom', {
    forecastScores: [30, 50, 60, 60, 60, 30],
    nextRideableTime: '2027-01-07T11:00:00-07:00',
  });

  test('a shared model time is stated once', () => {
    expect(getEntry([createWatch('Fruita'), dryingWatch]).summary).toBe(
      'Fruita: prime. Kingdom: soft, rideable by 11 AM today. Model time 8:40 AM.',
    );
  });

  test('different model times are stated per network', () => {
    const olderWatch = createWatch('Moab', { modelTime: '2027-01-06T22:00:00-07:00' });
    expect(getEntry([createWatch('Fruita'), olderWatch]).summary).toBe(
      'Fruita: prime, model time 8:40 AM. Moab: prime, model time Wed 10 PM.',
    );
  });

  test('a rideable time in the past is omitted', () => {
    expect(getEntry([dryingWatch], startMs + 5 * HOUR_MS).summary).toBe(
      'Kingdom: soft. Model time 8:40 AM.',
    );
  });

  test('watches after the tenth are only counted', () => {
    expect(getEntry(createWatches(12)).summary).toMatch(
      /N9: prime\. Model time 8:40 AM\. See 2 more on the Watched tab\.$/,
    );
  });

  test('no watches give no rows and an instruction', () => {
    expect(getEntry([])).toMatchObject({ rows: [], summary: expect.stringContaining('Watch one') });
  });
});

describe('entries', () => {
  const snapshot = buildWidgetSnapshot([createWatch('Fruita')], nowMs, '12h');

  test('the snapshot satisfies its schema', () => {
    expect(widgetSnapshotSchema.parse(snapshot)).toEqual(snapshot);
  });

  test('an entry starts only where the content changes', () => {
    expect(snapshot.entries.map(entry => toLocalTime(entry.startTimeMs, startTime))).toEqual([
      '2027-01-07T09:15:00-07:00',
      '2027-01-08T00:00:00-07:00',
      '2027-01-09T00:00:00-07:00',
      '2027-01-10T09:00:00-07:00',
    ]);
  });

  test('a clock that is behind the snapshot gets the first entry', () => {
    expect(getWidgetEntryAt(snapshot, nowMs - HOUR_MS)).toBe(snapshot.entries[0]);
  });
});
