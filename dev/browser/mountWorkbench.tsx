import { DevPanel } from '../panel/DevPanel';
import { renderInto } from './renderInto';

/** An iframe gives the app a phone-sized window, so its sheets and dimensions are right. */
export function mountWorkbench(root: HTMLElement): void {
  const phone = document.createElement('iframe');
  const panel = document.createElement('aside');
  phone.title = 'Ferah';
  phone.src = `${location.pathname}?framed`;
  phone.addEventListener('load', () => {
    const handle = phone.contentWindow?.ferahDev;
    if (handle) {
      window.ferahDev = handle;
      renderInto(panel, <DevPanel {...handle} />);
    }
  });
  root.className = 'workbench';
  root.append(phone, panel);
}
