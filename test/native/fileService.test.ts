import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileService } from '../../native/fileService';

const mockFiles = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async path => mockFiles.has(path),
    unlink: async path => mockFiles.delete(path),
    stat: async path => ({ size: mockFiles.get(path).length }),
    readFile: jest.fn(async path => mockFiles.get(path)),
    writeFile: async (path, text) => mockFiles.set(path, text),
    appendFile: jest.fn(async (path, text) =>
      mockFiles.set(path, mockFiles.get(path) + text),
    ),
    async mv(source, destination) {
      mockFiles.set(destination, mockFiles.get(source));
      mockFiles.delete(source);
    },
  },
}));

const FILE = {
  fileName: 'ferah.json',
  mimeType: 'application/json',
  chunks: ['[1,', '2]'],
};

function mockPickedFile(text, reportedSize) {
  pick.mockResolvedValue([
    { uri: 'content://documents/1', size: reportedSize },
  ]);
  keepLocalCopy.mockImplementation(async () => {
    mockFiles.set('/cache/a b/copy', text);
    return [{ status: 'success', localUri: 'file:///cache/a%20b/copy' }];
  });
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  ['android', true, ['[1,2]']],
  ['android', false, []],
  ['ios', true, []],
])(
  'on %s, a share with success %s leaves %j in the cache',
  async (platform, success, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Share.open.mockResolvedValue({ success });

    expect(await fileService.shareTextFile(FILE)).toBe(success);
    expect([...mockFiles.values()]).toEqual(expected);
  },
);

test('a partly written file is deleted, not shared', async () => {
  BlobUtil.fs.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(fileService.shareTextFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
});

test('reads a picked file and deletes its copy', async () => {
  mockPickedFile('[1,2]', 5);

  expect(await fileService.pickTextFile(5)).toEqual({
    status: 'read',
    text: '[1,2]',
  });
  expect(mockFiles.size).toBe(0);
});

test.each([5, null])(
  'a file over maxBytes with the reported size %s is not read',
  async reportedSize => {
    mockPickedFile('[1,2]', reportedSize);

    expect(await fileService.pickTextFile(4)).toEqual({ status: 'tooLarge' });
    expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
  },
);

test('a cancelled picker is no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileService.pickTextFile(5)).toEqual({ status: 'cancelled' });
});
