import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LinkPath } from '../src/services/links';
import { toScheduledAlert } from './notificationMapping';

type TapListener = (path: LinkPath) => void;

let tapListener: TapListener | undefined;
/** A tap that arrived before the navigator subscribed. */
let bufferedPath: LinkPath | undefined;
/** Android reports one tap both as an event and as the initial notification. */
const handledTapKeys = new Set<string>();

function flushBufferedTap(): void {
  if (tapListener && bufferedPath) {
    tapListener(bufferedPath);
    bufferedPath = undefined;
  }
}

function handleTap(notification: Notification): void {
  const { at, id, path } = toScheduledAlert(notification);
  const tapKey = `${id}/${at}`;
  if (!handledTapKeys.has(tapKey)) {
    handledTapKeys.add(tapKey);
    bufferedPath = path;
    flushBufferedTap();
  }
}

async function deliverLaunchTap(): Promise<void> {
  // iOS reports the launch tap as an ordinary event.
  const launchTap = await (Platform.OS === 'android'
    ? notifee.getInitialNotification()
    : null);
  if (launchTap) {
    handleTap(launchTap.notification);
  }
  flushBufferedTap();
}

/** Ignores every event type but `PRESS`. */
export function handleTapEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification) {
    handleTap(detail.notification);
  }
}

export function subscribeToTaps(listener: TapListener): () => void {
  tapListener = listener;
  deliverLaunchTap().catch(error =>
    console.warn('Failed to read the initial notification', error),
  );
  return () => {
    if (tapListener === listener) {
      tapListener = undefined;
    }
  };
}
