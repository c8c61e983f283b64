import type { StorageService } from '../../src/services/storageService';
import type { StandInContext } from './context';

export interface StorageState {
  failure: 'none' | 'writes' | 'reads';
}

export function createStorageStandIn(
  { controls }: StandInContext,
  storage: StorageService,
): StorageService {
  const control = controls.create<StorageState>('storage', { failure: 'none' });

  async function runUnlessFailing<Result>(
    failure: StorageState['failure'],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (control.get().failure === failure) {
      throw new Error(`Storage operation failed: failure is "${failure}"`);
    }
    return operation();
  }

  return {
    openDatabase(name) {
      const database = storage.openDatabase(name);
      return {
        getAllKeys: () =>
          runUnlessFailing('reads', () => database.getAllKeys()),
        getMany: keys =>
          runUnlessFailing('reads', () => database.getMany(keys)),
        setMany: entries =>
          runUnlessFailing('writes', () => database.setMany(entries)),
        removeMany: keys =>
          runUnlessFailing('writes', () => database.removeMany(keys)),
        clear: () => runUnlessFailing('writes', () => database.clear()),
      };
    },
  };
}
