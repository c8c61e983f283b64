import type { Runtime } from '../../src/runtime';
import type { ControlRegistry } from '../controls';

export interface SectionProps {
  runtime: Runtime;
  controls: ControlRegistry;
}
