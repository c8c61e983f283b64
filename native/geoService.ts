import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createOfflineGeoService } from '../src/places/offlineGeoService';

function readCityFile(): Promise<string> {
  const { fs } = ReactNativeBlobUtil;
  const path =
    Platform.OS === 'android'
      ? fs.asset('data/cities.tsv')
      : `${fs.dirs.MainBundleDir}/cities.tsv`;
  return fs.readFile(path, 'utf8');
}

export const geoService = createOfflineGeoService(readCityFile);
