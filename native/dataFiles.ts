import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DataFiles } from '../src/services/dataFiles';

export const dataFiles: DataFiles = {
  readText(fileName) {
    const { fs } = BlobUtil;
    const path =
      Platform.OS === 'android'
        ? fs.asset(`data/${fileName}`)
        : `${fs.dirs.MainBundleDir}/${fileName}`;
    return fs.readFile(path, 'utf8');
  },
};
