// SCAFFOLD
import type { WidgetService } from '../../src/services/widgetService';
import type { StandInContext } from './context';

export function createWidgetsStandIn(_context: StandInContext): WidgetService {
  return {} as WidgetService;
}
