import {
  AppState,
  Linking,
  PixelRatio,
  Platform,
  TurboModuleRegistry,
} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { captureRef } from 'react-native-view-shot';
import config from '../../ferah.config.json';
import { shareService } from '../../native/shareService';
import { startSharedFileCleanup } from '../../native/shareSheet';
import { MINUTE_MS } from '../../src/time/units';

// react-native-share's JavaScript runs unmocked, over this fake of its native module.
jest.mock('react-native', () => {
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    isPackageInstalled: jest.fn(),
    open: jest.fn(),
    shareSingle: jest.fn(),
  };
  return {
    AppState: { addEventListener: jest.fn() },
    Linking: { canOpenURL: jest.fn() },
    PixelRatio: { get: jest.fn() },
    Platform: { OS: 'android' },
    StyleSheet: { create: styles => styles },
    TurboModuleRegistry: { getEnforcing: () => shareModule },
  };
});
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async () => true,
    lstat: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const nativeShare = TurboModuleRegistry.getEnforcing('RNShare');
const FILE_URL = expect.stringMatching(
  /^file:\/\/\/cache\/shared\/[\w-]+\/verse\.png$/,
);

function shareImage(target = 'sheet') {
  return shareService.shareImage({ view: {}, fileName: 'verse.png', target });
}

function createEntry(filename, ageMinutes) {
  return {
    filename,
    lastModified: String(Date.now() - ageMinutes * MINUTE_MS),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  config.metaAppId = '';
  captureRef.mockResolvedValue('cG5n');
  BlobUtil.fs.lstat.mockResolvedValue([]);
  nativeShare.open.mockResolvedValue({ success: true });
  nativeShare.shareSingle.mockResolvedValue({ success: true });
});

test.each([
  { os: 'ios', scale: 2, width: 540, height: 960 },
  { os: 'ios', scale: 3, width: 360, height: 640 },
  { os: 'android', scale: 2.75, width: 1080, height: 1920 },
])(
  'C31: $os at scale $scale requests a capture of $width×$height',
  async ({ os, scale, width, height }) => {
    Platform.OS = os;
    PixelRatio.get.mockReturnValue(scale);
    await shareImage();
    expect(captureRef.mock.calls[0][1]).toMatchObject({
      format: 'png',
      width,
      height,
    });
  },
);

test('C33: Android finds WhatsApp by its package name', async () => {
  nativeShare.isPackageInstalled.mockImplementation(
    async name => name === 'com.whatsapp',
  );
  expect(await shareService.listInstalledApps()).toEqual(['whatsapp']);
});

test('C33: iOS finds WhatsApp by its URL scheme', async () => {
  Platform.OS = 'ios';
  Linking.canOpenURL.mockImplementation(async url =>
    url.startsWith('whatsapp:'),
  );
  expect(await shareService.listInstalledApps()).toEqual(['whatsapp']);
});

test('an app whose lookup fails counts as not installed', async () => {
  nativeShare.isPackageInstalled.mockRejectedValue(new Error('lookup failed'));
  expect(await shareService.listInstalledApps()).toEqual([]);
});

test('WhatsApp receives the file with the message key that iOS requires', async () => {
  await shareImage('whatsapp');
  expect(nativeShare.shareSingle.mock.calls[0][0]).toMatchObject({
    social: 'whatsapp',
    url: FILE_URL,
    message: '',
  });
});

test('C34: without a Meta app id, Instagram goes through the system sheet', async () => {
  await shareImage('instagram');
  expect(nativeShare.open.mock.calls[0][0]).toMatchObject({
    url: FILE_URL,
    type: 'image/png',
  });
});

test('with a Meta app id, the image becomes the background of a story', async () => {
  config.metaAppId = '1234';
  await shareImage('instagram');
  expect(nativeShare.shareSingle).toHaveBeenCalledWith({
    social: 'instagramstories',
    appId: '1234',
    backgroundImage: FILE_URL,
  });
});

test('C34: dismissing the sheet is no error', async () => {
  nativeShare.open.mockResolvedValue({ success: false });
  await expect(shareImage()).resolves.toBeUndefined();
  await expect(shareService.shareText('text')).resolves.toBeUndefined();
});

test('a failed write rejects and opens no sheet', async () => {
  BlobUtil.fs.writeFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(shareImage()).rejects.toThrow('ENOSPC');
  expect(nativeShare.open).not.toHaveBeenCalled();
});

test('a share deletes expired files and keeps those that an app may still read', async () => {
  BlobUtil.fs.lstat.mockResolvedValue([
    createEntry('expired', 90),
    createEntry('recent', 5),
  ]);
  await shareImage();
  expect(BlobUtil.fs.unlink.mock.calls).toEqual([['/cache/shared/expired']]);
});

test('a change of app state deletes expired files', async () => {
  BlobUtil.fs.lstat.mockResolvedValue([createEntry('expired', 90)]);
  startSharedFileCleanup();
  const [, handleChange] = AppState.addEventListener.mock.calls[0];
  await handleChange('background');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared/expired');
});

test('a failed cleanup does not block a share', async () => {
  BlobUtil.fs.lstat.mockRejectedValue(new Error('EIO'));
  await shareImage();
  expect(nativeShare.open).toHaveBeenCalledTimes(1);
});
