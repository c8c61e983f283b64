import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to the stored snapshot, or to an empty string if there is none. */
  readSnapshot(): Promise<string>;
  /** Replaces the stored snapshot atomically and redraws every widget. */
  writeSnapshot(json: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FerahWidgets');
