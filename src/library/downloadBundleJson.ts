import axios from 'axios';
import { SECOND_MS } from '../time/units';
import { MAX_BUNDLE_BYTES } from './bundleSchema';

const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects on an error status, after `timeoutMs`, or past `MAX_BUNDLE_BYTES`. */
export async function downloadBundleJson(
  url: string,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<string> {
  const controller = new AbortController();
  const response = await axios.get<string>(url, {
    responseType: 'text',
    timeout: timeoutMs,
    maxContentLength: MAX_BUNDLE_BYTES,
    signal: controller.signal,
    // Phones use axios's XMLHttpRequest adapter, which ignores maxContentLength.
    onDownloadProgress({ loaded, total = 0 }) {
      if (Math.max(loaded, total) > MAX_BUNDLE_BYTES) {
        controller.abort();
      }
    },
  });
  // The last progress event can arrive when the request is already complete.
  if (controller.signal.aborted || response.data.length > MAX_BUNDLE_BYTES) {
    throw new Error(`Response exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  }
  return response.data;
}
