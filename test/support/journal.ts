import { editDraft, openDraft } from '../../src/journal/drafts';
import { loadJournal } from '../../src/journal/entries';
import { startTestApp } from './testApp';

export async function startWithJournal(scenario = {}, serviceOverrides = {}) {
  const app = await startTestApp(scenario, serviceOverrides);
  await app.dispatch(loadJournal());
  return app;
}

export async function restartWithJournal(app) {
  const restartedApp = await app.restart();
  await restartedApp.dispatch(loadJournal());
  return restartedApp;
}

/** Opens the editor for `target`, types `body`, and returns the draft. */
export async function typeDraft(app, body, target = {}) {
  const draft = app.dispatch(
    editDraft(app.dispatch(openDraft(target)), { body }),
  );
  await app.runtime.waitUntilIdle();
  return draft;
}
