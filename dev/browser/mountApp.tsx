import { App } from '../../src/App';
import { i18n } from '../../src/i18n/i18n';
import { createRuntime } from '../../src/runtime';
import { storageService } from '../../native/storageService';
import { createControlRegistry, type ControlStates } from '../controls';
import { getControlStates, storeScenarioData } from '../scenario';
import { createStandInServices } from '../standIns/services';
import { browserDataFiles } from './dataFiles';
import { browserDeviceService } from './deviceService';
import { createBrowserFileService } from './fileService';
import { renderInto } from './renderInto';
import { createBrowserShareService } from './shareService';

const CONTROLS_STORAGE_KEY = 'ferah-dev-controls';

function saveControlStates(states: ControlStates): void {
  localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify(states));
}

function readControlStates(): ControlStates | null {
  return JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? 'null');
}

export async function mountApp(root: HTMLElement): Promise<void> {
  // A scenario applies to the first load only, so a reload is a restart of the app.
  const scenario = readControlStates() ? undefined : window.ferahScenario;
  if (scenario) {
    saveControlStates(getControlStates(scenario));
  }

  const controls = createControlRegistry(
    readControlStates() ?? {},
    saveControlStates,
  );
  const runtime = createRuntime(
    createStandInServices(controls, {
      dataFiles: browserDataFiles,
      device: browserDeviceService,
      files: createBrowserFileService(),
      haptics: { play: () => navigator.vibrate?.(10) },
      share: createBrowserShareService(controls),
      storage: storageService,
    }),
  );
  window.ferahDev = { runtime, controls };
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });

  if (scenario) {
    await storeScenarioData(runtime, scenario);
  }
  renderInto(root, <App runtime={runtime} />);
}
