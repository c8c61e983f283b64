import type { Language } from '../src/i18n/language';
import type { Runtime } from '../src/runtime';
import { selectFailedWriteCount } from '../src/storage/selectors';
import type { Document, Table } from '../src/storage/table';
import { saveRows, updateDocument } from '../src/storage/write';
import { ALL_TABLES } from '../src/store/tables';
import type { ControlStates } from './controls';
import { SAMPLE_CITIES } from './sampleData/cities';

/** The starting point of a Jest test, a browser flow or a benchmark. */
export interface Scenario {
  /** An ISO timestamp at which the clock is frozen; `null` lets the real clock run. */
  now?: string | null;
  /** `null` is a fresh install, before onboarding. */
  city?: keyof typeof SAMPLE_CITIES | null;
  language?: Language;
  controls?: ControlStates;
  /** Changes to each document's default value, by document name. */
  documents?: Record<string, object>;
  /** Rows by table name. */
  rows?: Record<string, unknown[]>;
}

const DEFAULT_NOW = '2027-01-15T10:00:00+03:00';
const DEFAULT_CITY = 'istanbul';

/** By default the device is in the scenario's city and speaks its language. */
export function getControlStates({
  now = DEFAULT_NOW,
  city,
  language = 'en',
  controls = {},
}: Scenario): ControlStates {
  const { timeZone, country } = SAMPLE_CITIES[city ?? DEFAULT_CITY];
  return {
    ...controls,
    clock: {
      frozenAt: now === null ? null : Date.parse(now),
      ...controls.clock,
    },
    device: {
      timeZone,
      country,
      languageCodes: [language],
      uses24HourClock: true,
      ...controls.device,
    },
  };
}

function findTable(name: string): Table {
  const table = ALL_TABLES.find(candidate => candidate.name === name);
  if (!table) {
    throw new Error(`Unknown table name "${name}"`);
  }
  return table;
}

/** Writes the scenario's data. Call it before `runtime.start()`. */
export async function storeScenarioData(
  { store }: Runtime,
  { city = DEFAULT_CITY, language = 'en', documents = {}, rows = {} }: Scenario,
): Promise<void> {
  const onboardedDocuments = city && {
    settings: { language, installId: 'sample-install' },
    places: { city: SAMPLE_CITIES[city] },
  };
  for (const [name, changes] of [
    ...Object.entries(onboardedDocuments ?? {}),
    ...Object.entries(documents),
  ]) {
    await store.dispatch(
      updateDocument(findTable(name) as Document<object>, changes),
    );
  }
  for (const [name, tableRows] of Object.entries(rows)) {
    await store.dispatch(saveRows(findTable(name), tableRows));
  }
  if (selectFailedWriteCount(store.getState()) > 0) {
    throw new Error(
      'Scenario data was not stored: a value fails its schema, or storage is set to fail',
    );
  }
}
