// SCAFFOLD
import type { ContentSource } from '../../src/services/contentSource';
import type { StandInContext } from './context';

export function createContentSourceStandIn(
  _context: StandInContext,
): ContentSource {
  return {} as ContentSource;
}
