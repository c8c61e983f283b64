import { mountApp } from './mountApp';
import { mountWorkbench } from './mountWorkbench';

const MIN_WORKBENCH_WIDTH = 900;

const root = document.getElementById('root') as HTMLElement;

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  mountWorkbench(root);
} else {
  mountApp(root);
}
