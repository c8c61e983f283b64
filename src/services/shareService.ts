import type { View } from 'react-native';

/** The size of every exported PNG, in pixels. */
export const IMAGE_SIZE = { width: 1080, height: 1920 } as const;

export const SHARE_APPS = ['instagram', 'whatsapp'] as const;

export type ShareApp = (typeof SHARE_APPS)[number];
export type ShareTarget = ShareApp | 'sheet';

interface ImageShareRequest {
  /** A mounted, laid-out view that covers IMAGE_SIZE in physical pixels. */
  view: View;
  fileName: string;
  target: ShareTarget;
}

/** Both share calls resolve when the user cancels, and reject only on failure. */
export interface ShareService {
  /** Never rejects: an app that cannot be queried counts as not installed. */
  listInstalledApps(): Promise<ShareApp[]>;
  shareImage(request: ImageShareRequest): Promise<void>;
  shareText(text: string): Promise<void>;
}
