import { findCurrentEntry } from '../../dev/standIns/widgets';

export function readSnapshot(app) {
  return JSON.parse(app.controls.get('widgets').get().snapshotJson);
}

export function getWriteCount(app) {
  return app.controls.get('widgets').get().writeCount;
}

function readCountdown(timeline, now) {
  const entry = findCurrentEntry(timeline.entries, now);
  return entry && { ...entry, ...timeline.days[entry.dayIndex] };
}

/** Returns what each widget shows at `timestamp`, without moving the app's clock. */
export function readWidgets(app, timestamp = app.runtime.services.clock.now()) {
  const snapshot = readSnapshot(app);
  const now = new Date(timestamp).getTime();
  return {
    fallbackMessage: snapshot.fallbackMessage,
    verse: findCurrentEntry(snapshot.verse.entries, now),
    prayer: readCountdown(snapshot.prayer, now),
    fasting: readCountdown(snapshot.fasting, now),
  };
}
