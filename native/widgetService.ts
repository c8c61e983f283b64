import type { WidgetService } from '../src/services/widgetService';
import NativeFerahWidgets from './specs/NativeFerahWidgets';

export const widgetService: WidgetService = {
  readSnapshot: () => NativeFerahWidgets.readSnapshot(),
  writeSnapshot: json => NativeFerahWidgets.writeSnapshot(json),
};
