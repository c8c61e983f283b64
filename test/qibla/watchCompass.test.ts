import { createControlRegistry } from '../../dev/controls';
import { createCompassStandIn } from '../../dev/standIns/compass';
import { watchCompass } from '../../src/qibla/watchCompass';

jest.useFakeTimers();

function startWatching(compassState = {}) {
  const controls = createControlRegistry({ compass: compassState });
  const haptics = { play: jest.fn() };
  const statusKinds = [];
  const stop = watchCompass(
    { compass: createCompassStandIn({ controls }), haptics },
    { bearing: 150, declination: 0 },
    status => statusKinds.push(status.kind),
  );
  const control = controls.get('compass');
  const sendHeadings = headings =>
    headings.forEach(magneticHeading => control.set({ magneticHeading }));
  return { control, haptics, statusKinds, sendHeadings, stop };
}

test('jitter around the target plays one light haptic', () => {
  const { haptics, sendHeadings } = startWatching();
  sendHeadings([146, 147, 146, 147, 154, 150]);
  expect(haptics.play.mock.calls).toEqual([['tap']]);
});

test('turning away and back plays the haptic again', () => {
  const { haptics, sendHeadings } = startWatching();
  sendHeadings([150, 170, 150]);
  expect(haptics.play).toHaveBeenCalledTimes(2);
});

test('a phone that lies still stays live', () => {
  const { statusKinds } = startWatching();
  jest.runAllTimers();
  expect(statusKinds).toEqual(['starting', 'live']);
});

test('the compass is unavailable from the timeout until the first reading', () => {
  const { control, statusKinds } = startWatching({ hasSensor: false });
  jest.runAllTimers();
  control.set({ hasSensor: true });
  expect(statusKinds).toEqual(['starting', 'unavailable', 'live']);
});

test('nothing is reported after stopping', () => {
  const { control, statusKinds, stop } = startWatching({ hasSensor: false });
  stop();
  jest.runAllTimers();
  control.set({ hasSensor: true });
  expect(statusKinds).toEqual(['starting']);
});
