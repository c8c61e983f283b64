import { linking } from '../../src/navigation/linking';
import { LINK_PATHS } from '../../src/services/links';

function getState(path) {
  return linking.getStateFromPath(path, linking.config);
}

test.each(LINK_PATHS)('%s opens with the tabs beneath it', path => {
  expect(getState(path).routes[0].name).toBe('Tabs');
});

test.each(['/Journal/New/', 'journal/new?entryId=1&textId=quran-2-255'])(
  '%s equals the plain path',
  path => {
    expect(getState(path)).toEqual(getState('journal/new'));
  },
);

test('a screen without a link path cannot be opened', () => {
  expect(getState('Message?textId=quran-2-255')).toBeUndefined();
});
