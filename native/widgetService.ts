// SCAFFOLD
import type { WidgetService } from '../src/services/widgetService';

export const widgetService = {} as WidgetService;
