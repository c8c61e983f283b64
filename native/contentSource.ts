import config from '../ferah.config.json';
import { downloadBundleJson } from '../src/library/downloadBundleJson';
import type { ContentSource } from '../src/services/contentSource';

export function createContentSource(contentUrl: string): ContentSource {
  return {
    async fetchBundleJson() {
      if (contentUrl === '') {
        return null;
      }
      if (!/^https:\/\//i.test(contentUrl)) {
        throw new Error(`contentUrl must use HTTPS; received "${contentUrl}"`);
      }
      return downloadBundleJson(contentUrl);
    },
  };
}

export const contentSource = createContentSource(config.contentUrl);
