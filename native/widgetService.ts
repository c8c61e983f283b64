import type { WidgetService } from '../src/services/widgetService';
import NativeFerahWidgets from './specs/NativeFerahWidgets';

const FIRST_SCREEN_DELAY_MS = 500;

export const widgetService: WidgetService = {
  readSnapshot: () => NativeFerahWidgets.readSnapshot(),
  writeSnapshot: json => NativeFerahWidgets.writeSnapshot(json),
  waitForFirstScreen: () =>
    new Promise(resolve => setTimeout(resolve, FIRST_SCREEN_DELAY_MS)),
};
