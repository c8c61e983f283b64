import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../src/services/storageService';

export const storageService: StorageService = {
  // AsyncStorage keeps one connection per name, so this call is cheap.
  openDatabase: name => createAsyncStorage(`ferah-${name}`),
};
