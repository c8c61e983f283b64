// SCAFFOLD
import type { ShareService } from '../../src/services/shareService';
import type { ControlRegistry } from '../controls';

export function createBrowserShareService(
  _controls: ControlRegistry,
): ShareService {
  return {} as ShareService;
}
