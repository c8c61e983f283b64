import { EXHAUSTED_DRAW_STATE } from '../../dev/sampleData/draws';
import { drawText } from '../../src/moods/drawText';
import {
  selectRemainingTapCount,
  selectTodaysTexts,
} from '../../src/moods/selectors';
import { moodDraws } from '../../src/moods/tables';
import { selectRow, selectRows } from '../../src/storage/selectors';
import { startTestApp } from '../support/testApp';

const AT_LIMIT = { documents: { drawState: EXHAUSTED_DRAW_STATE } };

async function drawWithAnother(app, anotherCount) {
  const results = [await app.dispatch(drawText({ moodId: 'hope' }))];
  while (results.length <= anotherCount) {
    results.push(
      await app.dispatch(
        drawText({ moodId: 'hope', currentTextId: results.at(-1).textId }),
      ),
    );
  }
  await app.runtime.waitUntilIdle();
  return results;
}

function createDraw(id, drawnAt) {
  return {
    id,
    moodId: 'hope',
    textId: 'quran-94-5-6',
    drawnAt,
    trigger: 'moodTap',
  };
}

test('acceptance check 3: a fourth mood tap is refused and not recorded', async () => {
  const app = await startTestApp(AT_LIMIT);
  expect(await drawWithAnother(app, 0)).toEqual([
    { status: 'limitReached', reason: 'draws' },
  ]);
  expect(app.select(selectRows, moodDraws)).toEqual({});
});

test('each of the 3 free taps allows 5 Another and refuses the sixth', async () => {
  const app = await startTestApp();
  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    const results = await drawWithAnother(app, 6);
    expect(results.map(result => result.reason ?? result.status)).toEqual([
      ...Array(6).fill('drawn'),
      'another',
    ]);
  }
});

test('reopening a text after a restart does not renew its Another limit', async () => {
  const previousApp = await startTestApp();
  const [{ textId }] = await drawWithAnother(previousApp, 5);
  const app = await previousApp.restart();
  const result = await app.dispatch(
    drawText({ moodId: 'hope', currentTextId: textId }),
  );
  expect(result.reason).toBe('another');
});

test('concurrent taps cannot exceed the limit', async () => {
  const app = await startTestApp();
  const results = await Promise.all(
    Array.from({ length: 5 }, () => app.dispatch(drawText({ moodId: 'hope' }))),
  );
  expect(results.filter(result => result.status === 'drawn')).toHaveLength(3);
});

test('Premium has neither limit', async () => {
  const app = await startTestApp({
    ...AT_LIMIT,
    controls: { billing: { status: 'active' } },
  });
  const results = await drawWithAnother(app, 10);
  expect(results.filter(result => result.status === 'drawn')).toHaveLength(11);
});

test.each([
  ['2027-01-15T23:59+03:00', 0],
  ['2027-01-16T00:00+03:00', 3],
])('C26: at %s in Istanbul, %i taps remain', async (now, expected) => {
  const app = await startTestApp(AT_LIMIT);
  await app.setNow(now);
  expect(app.select(selectRemainingTapCount)).toBe(expected);
});

test('C26: Another after midnight is the first tap of the new date', async () => {
  const app = await startTestApp();
  const results = await drawWithAnother(app, 5);
  await app.setNow('2027-01-16T00:00+03:00');
  await app.dispatch(
    drawText({ moodId: 'hope', currentTextId: results.at(-1).textId }),
  );
  expect(app.select(selectRemainingTapCount)).toBe(2);
});

test('today’s texts are listed latest first', async () => {
  const app = await startTestApp();
  const results = await drawWithAnother(app, 2);
  expect(app.select(selectTodaysTexts).map(({ text }) => text.id)).toEqual(
    results.map(result => result.textId).reverse(),
  );
});

test('a text is drawn even if nothing can be stored', async () => {
  const app = await startTestApp();
  await app.setControl('storage', { failure: 'writes' });
  const results = await drawWithAnother(app, 1);
  expect(results.map(result => result.status)).toEqual(['drawn', 'drawn']);
});

test('the history tells a mood tap from an Another', async () => {
  const app = await startTestApp();
  await drawWithAnother(app, 1);
  const { draws } = app.select(selectRow, moodDraws, '2027-01-15');
  expect(draws.map(draw => draw.trigger)).toEqual(['moodTap', 'another']);
});

test('a mood tap loads no earlier date of the history', async () => {
  const previousApp = await startTestApp({
    rows: {
      moodDraws: [
        {
          date: '2027-01-14',
          draws: [createDraw('a', '2027-01-14T08:00:00.000Z')],
        },
      ],
    },
  });
  const app = await previousApp.restart();
  await drawWithAnother(app, 0);
  expect(Object.keys(app.select(selectRows, moodDraws))).toEqual([
    '2027-01-15',
  ]);
});

test('an import merges the draws of a date in time order, without duplicates', () => {
  const date = '2027-01-14';
  const earlier = createDraw('a', '2027-01-14T08:00:00.000Z');
  const later = createDraw('b', '2027-01-14T09:00:00.000Z');
  expect(
    moodDraws.merge(
      { date, draws: [later] },
      { date, draws: [earlier, later] },
    ),
  ).toEqual({ date, draws: [earlier, later] });
});
