import { averageMetrics, computeMetrics, type Metrics, type ScoreKey } from './metrics.ts';
import type { ObservationFile } from './observations.ts';

/** UTC months, 1-based. Winter includes March, which is still freeze-thaw season. */
const SEASONS = [
  { label: 'Winter (Dec-Mar)', months: [12, 1, 2, 3] },
  { label: 'Spring (Apr-May)', months: [4, 5] },
  { label: 'Summer (Jun-Aug)', months: [6, 7, 8] },
  { label: 'Autumn (Sep-Nov)', months: [9, 10, 11] },
];

const COLUMNS: { heading: string; key: keyof Metrics }[] = [
  { heading: 'AUC', key: 'auc' },
  { heading: 'false ride', key: 'falseRide' },
  { heading: 'false wait', key: 'falseWait' },
  { heading: 'balanced error', key: 'balancedError' },
];
const COLUMN_WIDTH = 16;

function filterByMonth(file: ObservationFile, months: number[]): ObservationFile {
  const observations = file.observations.filter(({ timeMs }) =>
    months.includes(new Date(timeMs).getUTCMonth() + 1),
  );
  return { ...file, observations };
}

function formatMetrics(files: ObservationFile[], scoreKey: ScoreKey): string[] {
  const metrics = averageMetrics(files.map(file => computeMetrics(file.observations, scoreKey)));
  return COLUMNS.map(({ key }) => (Number.isNaN(metrics[key]) ? '-' : metrics[key].toFixed(3)));
}

function formatTable(title: string, files: ObservationFile[], scoreKey: ScoreKey): string {
  const rows = [
    { label: title, cells: COLUMNS.map(column => column.heading) },
    ...files.map(file => ({ label: file.fileName, cells: formatMetrics([file], scoreKey) })),
    ...SEASONS.map(({ label, months }) => {
      const seasonFiles = files.map(file => filterByMonth(file, months));
      return { label, cells: formatMetrics(seasonFiles, scoreKey) };
    }),
    { label: 'Overall', cells: formatMetrics(files, scoreKey) },
  ];
  const labelWidth = Math.max(...rows.map(row => row.label.length));
  return rows
    .map(
      ({ label, cells }) =>
        label.padEnd(labelWidth) + cells.map(cell => cell.padStart(COLUMN_WIDTH)).join(''),
    )
    .join('\n');
}

export function formatReport(files: ObservationFile[]): string {
  return [
    formatTable('Full model', files, 'score'),
    formatTable('baseScore alone', files, 'baseScore'),
    'Season and overall rows are means over files. "-": no wet or no dry observation.',
  ].join('\n\n');
}
