import { IMAGE_SIZE, SHARE_APPS } from '../../src/services/shareService';
import type { ControlRegistry } from '../controls';
import type { ShareStandIn, ShareState } from '../standIns/share';
import { downloadFile } from './downloadFile';
import { measureQuoteBlocks } from './measureQuoteBlocks';

const CONTROL_NAME = 'share';

async function capturePng(element: HTMLElement): Promise<Blob> {
  const { default: html2canvas } = await import('html2canvas-pro');
  await document.fonts.ready;
  const canvas = await html2canvas(element, {
    canvas: Object.assign(document.createElement('canvas'), IMAGE_SIZE),
    scale: IMAGE_SIZE.width / element.getBoundingClientRect().width,
    logging: false,
    // html2canvas clones the whole document; the rest of the app would only slow it down.
    ignoreElements: other =>
      document.body.contains(other) &&
      !other.contains(element) &&
      !element.contains(other),
  });
  return new Promise((resolve, reject) =>
    canvas.toBlob(blob =>
      blob ? resolve(blob) : reject(new Error('canvas.toBlob returned null')),
    ),
  );
}

/** Downloads what a phone would hand to another app. */
export function createBrowserShareService(
  controls: ControlRegistry,
): ShareStandIn {
  window.measureQuoteBlocks = measureQuoteBlocks;
  const control = controls.create<ShareState>(CONTROL_NAME, {
    instagram: true,
    whatsapp: true,
    outcome: 'shared',
    lastShare: null,
  });

  function deliverFile(
    content: Blob,
    fileName: string,
    lastShare: ShareState['lastShare'],
  ): void {
    const { outcome } = control.get();
    if (outcome === 'failed') {
      throw new Error('The share control has outcome "failed"');
    }
    if (outcome === 'shared') {
      control.set({ lastShare });
      downloadFile(content, fileName);
    }
  }

  return {
    controlName: CONTROL_NAME,
    listInstalledApps: async () => SHARE_APPS.filter(app => control.get()[app]),
    async shareImage({ view, fileName, target }) {
      // In react-native-web, a view's ref is its DOM element.
      const element = view as unknown as HTMLElement;
      deliverFile(await capturePng(element), fileName, {
        target,
        text: element.innerText,
      });
    },
    async shareText(text) {
      deliverFile(new Blob([text]), 'ferah.txt', { target: 'sheet', text });
    },
  };
}
