import bundleJson from '../../content/bundle.json';
import type { ContentBundle } from './bundleSchema';

/** The content build validated this file, so launch does not repeat that work. */
export const BUILT_IN_BUNDLE = bundleJson as ContentBundle;
