import { gzipSync } from 'node:zlib';
import {
  buildSeries,
  type Choices,
  createPlacer,
  groupResults,
  planEdit,
} from '@govproc/core/series';
import {
  type ExportFormat,
  type Overview,
  OVERVIEW_POINTS,
  type Series,
  type SeriesEdit,
  trendsOf,
} from '@govproc/core/studies';
import { csvRows } from './export/csv';
import { fhirEntries } from './export/fhir';
import { exportedStudies } from './export/results';
import { resultsOf, type StoredResults } from './stored-results';

export interface Results {
  rows: StoredResults[];
  choices: Choices;
}

const series = ({ rows, choices, most }: Results & { most?: number }) =>
  buildSeries(rows.map(resultsOf), choices, most);

const compressed = (body: object) => gzipSync(JSON.stringify(body)).toString('base64');
const inNumbers = (all: Series[]) => all.filter(({ inWords }) => !inWords);
const inWords = (all: Series[]) => all.filter((one) => one.inWords);

type OverviewInput = Results & Omit<Overview, 'series' | 'words'> & { counts: Map<string, number> };
type ExportInput = Results & { format: ExportFormat; patientUrl: string };

/** All the work that grows with a person's results. None of it touches the database. */
export const tasks = {
  series,

  overviewView({ rows, choices, counts, ...rest }: OverviewInput) {
    const all = series({ rows, choices, most: OVERVIEW_POINTS }).map((one) => ({
      ...one,
      pointCount: counts.get(one.key) ?? one.pointCount,
    }));
    return compressed({ ...rest, series: inNumbers(all), words: inWords(all) } satisfies Overview);
  },

  listView(input: Results) {
    const all = series(input);
    return compressed({ items: [...inNumbers(all), ...inWords(all)] });
  },

  trendsView: (input: Results) => compressed({ items: trendsOf(series(input)) }),

  seriesView(input: Results & { key: string }) {
    const one = series(input).find(({ key }) => key === input.key);
    return one && compressed(one);
  },

  planEdit: ({ rows, choices, edit }: Results & { edit: SeriesEdit }) =>
    planEdit(edit, groupResults(rows.map(resultsOf), createPlacer(choices))),

  exportPart({ rows, choices, format, patientUrl }: ExportInput) {
    const studies = exportedStudies(rows.map(resultsOf), choices);
    return Buffer.from(format === 'csv' ? csvRows(studies) : fhirEntries(studies, patientUrl));
  },
};
