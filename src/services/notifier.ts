// SCAFFOLD
import type { LinkPath } from './links';

export interface Notifier {
  /** Also delivers, once, the tap that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: LinkPath) => void): () => void;
}
