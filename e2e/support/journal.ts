import {
  createSampleEntries,
  createSampleEntry,
} from '../../dev/sampleData/journal';
import { expect } from './fixtures';

export const FIRST_ENTRY = createSampleEntry({
  id: 'first',
  date: '2027-01-15',
  body: 'Şükür dolu bir sabah',
});
export const ONE_ENTRY = { rows: { journalEntries: [FIRST_ENTRY] } };
export const AT_LIMIT = {
  rows: { journalEntries: [FIRST_ENTRY, ...createSampleEntries(29)] },
};

export function getBodyField(page) {
  return page.getByRole('textbox', { name: 'Your entry' });
}

/** Closing the editor goes back in the browser's history, which would abort a restart. */
export function waitUntilEditorClosed(page) {
  return expect(page).not.toHaveURL(/journal\/new/);
}
