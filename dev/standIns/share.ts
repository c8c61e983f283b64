import type {
  ShareApp,
  ShareService,
  ShareTarget,
} from '../../src/services/shareService';

/** Has a key for each app, true if it is installed. */
export interface ShareState extends Record<ShareApp, boolean> {
  outcome: 'shared' | 'cancelled' | 'failed';
  /** For an image, `text` is the text drawn on it. */
  lastShare: { target: ShareTarget; text: string } | null;
}

/** Only the browser has a stand-in; a phone's dev build uses the real share sheet. */
export interface ShareStandIn extends ShareService {
  controlName: string;
}

export function isShareStandIn(service: ShareService): service is ShareStandIn {
  return 'controlName' in service;
}
