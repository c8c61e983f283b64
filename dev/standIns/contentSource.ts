import { downloadBundleJson } from '../../src/library/downloadBundleJson';
import type { ContentSource } from '../../src/services/contentSource';
import type { StandInContext } from './context';
import { simulateRequest } from './network';

export interface ContentState {
  /** Unlike the release's `contentUrl`, this may use HTTP, for a local server. */
  url: string;
  timeoutMs?: number;
}

export function createContentSourceStandIn({
  controls,
}: StandInContext): ContentSource {
  const control = controls.create<ContentState>('content', { url: '' });
  return {
    async fetchBundleJson() {
      const { url, timeoutMs } = control.get();
      if (url === '') {
        return null;
      }
      await simulateRequest(controls);
      return downloadBundleJson(url, timeoutMs);
    },
  };
}
