import {
  selectIsJournalLockBypassed,
  selectIsJournalLocked,
  selectIsJournalLockEnabled,
  setJournalLockEnabled,
  unlockJournal,
} from '../../src/journal/lock';
import { startTestApp } from '../support/testApp';

function startWithLock(result = 'authenticated', isEnabled = true) {
  return startTestApp({
    now: '2027-01-15T10:00:00Z',
    documents: { journalLock: { isEnabled } },
    controls: { authenticator: { result } },
  });
}

async function startUnlocked() {
  const app = await startWithLock();
  await app.dispatch(unlockJournal());
  return app;
}

function getAuthenticatorState(app) {
  return app.controls.get('authenticator').get();
}

test('without the lock the journal opens with no prompt', async () => {
  const app = await startTestApp();
  expect(await app.dispatch(unlockJournal())).toBe(true);
  expect(getAuthenticatorState(app).promptCount).toBe(0);
});

test('a denied prompt keeps the journal locked', async () => {
  const app = await startWithLock('denied');
  expect(await app.dispatch(unlockJournal())).toBe(false);
});

test('a phone that cannot ask opens the journal and reports it', async () => {
  const app = await startWithLock('unavailable');
  expect(await app.dispatch(unlockJournal())).toBe(true);
  expect(app.select(selectIsJournalLockBypassed)).toBe(true);
});

test('a double tap shows one prompt', async () => {
  const app = await startWithLock();
  await Promise.all([
    app.dispatch(unlockJournal()),
    app.dispatch(unlockJournal()),
  ]);
  expect(getAuthenticatorState(app).promptCount).toBe(1);
});

test.each([
  ['background', true],
  ['inactive', false],
])('the app state %s locks the journal: %s', async (appState, expected) => {
  const app = await startUnlocked();
  await app.setControl('device', { appState });
  expect(app.select(selectIsJournalLocked)).toBe(expected);
});

test('a restart locks the journal', async () => {
  const app = await (await startUnlocked()).restart();
  expect(app.select(selectIsJournalLocked)).toBe(true);
});

test.each([
  ['holds if the app resumes at once', '2027-01-15T10:00:01Z', false],
  ['lapses if the app resumes later', '2027-01-15T10:01:00Z', true],
])(
  'an unlock that arrives in the background %s',
  async (_, resumedAt, expected) => {
    const app = await startWithLock();
    await app.setControl('device', { appState: 'background' });
    await app.dispatch(unlockJournal());
    await app.setNow(resumedAt);
    await app.setControl('device', { appState: 'active' });
    expect(app.select(selectIsJournalLocked)).toBe(expected);
  },
);

test.each([
  [true, 'authenticated', true],
  [true, 'denied', false],
  [true, 'unavailable', false],
  [false, 'authenticated', false],
  [false, 'denied', true],
  [false, 'unavailable', false],
])(
  'setting the lock to %s with the result %s leaves it %s',
  async (isEnabled, result, expected) => {
    const app = await startWithLock(result, !isEnabled);
    await app.dispatch(setJournalLockEnabled(isEnabled));
    expect(app.select(selectIsJournalLockEnabled)).toBe(expected);
  },
);

test('turning the lock off prompts even while the journal is open', async () => {
  const app = await startUnlocked();
  await app.setControl('authenticator', { result: 'denied' });
  await app.dispatch(setJournalLockEnabled(false));
  expect(app.select(selectIsJournalLockEnabled)).toBe(true);
});

test('the app switcher preview is hidden while the lock is on', async () => {
  const app = await startWithLock();
  expect(getAuthenticatorState(app).isPreviewHidden).toBe(true);
  await app.dispatch(setJournalLockEnabled(false));
  expect(getAuthenticatorState(app).isPreviewHidden).toBe(false);
});

describe('a damaged lock setting', () => {
  async function startWithDamagedSetting() {
    const app = await startWithLock();
    app.storage.databases.core.set('journalLock/current', '{"format":1,"da');
    return app.restart();
  }

  test('keeps the journal locked', async () => {
    const app = await startWithDamagedSetting();
    expect(app.select(selectIsJournalLocked)).toBe(true);
  });

  test('can be turned off for good', async () => {
    const app = await startWithDamagedSetting();
    await app.dispatch(setJournalLockEnabled(false));
    expect((await app.restart()).select(selectIsJournalLocked)).toBe(false);
  });
});
