import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** While `hidden` is true, the app switcher shows no content of the app. */
  setPreviewHidden(hidden: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FerahPrivacy');
