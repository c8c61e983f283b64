import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { compass } from '../../native/compass';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(),
}));

function collectReadings(platform, events) {
  Platform.OS = platform;
  const readings = [];
  compass.subscribe(reading => readings.push(reading));
  const [, emit] = CompassHeading.start.mock.lastCall;
  events.forEach(event => emit(event));
  return readings;
}

test("Android's constant accuracy is reported as unknown", () => {
  expect(collectReadings('android', [{ heading: 90, accuracy: 1 }])).toEqual([
    { magneticHeading: 90, accuracyDegrees: null },
  ]);
});

test('an invalid iOS heading is dropped', () => {
  expect(collectReadings('ios', [{ heading: 90, accuracy: -1 }])).toEqual([]);
});

test('events within the same whole degree are reported once', () => {
  const events = [89.8, 90.3].map(heading => ({ heading, accuracy: 12 }));
  expect(collectReadings('ios', events)).toEqual([
    { magneticHeading: 90, accuracyDegrees: 12 },
  ]);
});

test('unsubscribing stops the sensor', () => {
  const unsubscribe = compass.subscribe(jest.fn());
  unsubscribe();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});
