import { Linking, PixelRatio, Platform, type View } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import config from '../ferah.config.json';
import {
  IMAGE_SIZE,
  SHARE_APPS,
  type ShareApp,
  type ShareService,
  type ShareTarget,
} from '../src/services/shareService';
import { openShareSheet, writeSharedFile, type SharedFile } from './shareSheet';

/** Also listed in the manifest's `<queries>` and in `LSApplicationQueriesSchemes`. */
const APP_IDENTIFIERS = {
  instagram: {
    packageName: 'com.instagram.android',
    url: 'instagram-stories://share',
  },
  whatsapp: { packageName: 'com.whatsapp', url: 'whatsapp://app' },
};

async function isAppInstalled(app: ShareApp): Promise<boolean> {
  const { packageName, url } = APP_IDENTIFIERS[app];
  try {
    return Platform.OS === 'ios'
      ? await Linking.canOpenURL(url)
      : (await Share.isPackageInstalled(packageName)).isInstalled;
  } catch {
    return false;
  }
}

function captureBase64Png(view: View): Promise<string> {
  // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: IMAGE_SIZE.width / pixelsPerUnit,
    height: IMAGE_SIZE.height / pixelsPerUnit,
  });
}

async function sendFile(file: SharedFile, target: ShareTarget): Promise<void> {
  if (target === 'instagram' && config.metaAppId) {
    await Share.shareSingle({
      social: Social.InstagramStories,
      appId: config.metaAppId,
      backgroundImage: file.url,
    });
  } else if (target === 'whatsapp') {
    // Without `message`, the iOS module never settles its promise.
    await Share.shareSingle({ social: Social.Whatsapp, message: '', ...file });
  } else {
    await openShareSheet(file);
  }
}

export const shareService: ShareService = {
  async listInstalledApps() {
    const isInstalled = await Promise.all(SHARE_APPS.map(isAppInstalled));
    return SHARE_APPS.filter((_, index) => isInstalled[index]);
  },
  async shareImage({ view, fileName, target }) {
    const file = await writeSharedFile({
      fileName,
      type: 'image/png',
      data: await captureBase64Png(view),
      encoding: 'base64',
    });
    await sendFile(file, target);
  },
  async shareText(message) {
    await openShareSheet({ message });
  },
};
