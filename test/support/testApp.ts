import { createControlRegistry } from '../../dev/controls';
import { nodeDataFiles } from '../../dev/node/dataFiles';
import { nodeDeviceService } from '../../dev/node/deviceService';
import { createMemoryStorage } from '../../dev/node/memoryStorage';
import { getControlStates, storeScenarioData } from '../../dev/scenario';
import { createStandInServices } from '../../dev/standIns/services';
import { createRuntime } from '../../src/runtime';

const runningRuntimes = new Set();

afterEach(() => {
  runningRuntimes.forEach(runtime => runtime.stop());
  runningRuntimes.clear();
});

async function launchApp(runtime, controls, storage) {
  runningRuntimes.add(runtime);
  await runtime.start();
  await runtime.waitUntilIdle();

  async function setControl(name, changes) {
    controls.get(name).set(changes);
    await runtime.waitUntilIdle();
  }

  return {
    runtime,
    controls,
    storage,
    setControl,
    dispatch: runtime.store.dispatch,
    select: (selector, ...parameters) =>
      selector(runtime.store.getState(), ...parameters),
    setNow: timestamp =>
      setControl('clock', { frozenAt: Date.parse(timestamp) }),
    async resume() {
      await setControl('device', { appState: 'background' });
      await setControl('device', { appState: 'active' });
    },
    /** Returns a new app on the same services, as after the process was killed. */
    restart() {
      runtime.stop();
      return launchApp(createRuntime(runtime.services), controls, storage);
    },
  };
}

/**
 * Starts the real runtime on stand-ins, from a Scenario (dev/scenario.ts).
 * `serviceOverrides` must supply `files` or `share` if the test uses them.
 */
export async function startTestApp(
  scenario = {},
  { storage = createMemoryStorage(), ...serviceOverrides } = {},
) {
  const controls = createControlRegistry(getControlStates(scenario));
  const runtime = createRuntime({
    ...createStandInServices(controls, {
      dataFiles: nodeDataFiles,
      device: nodeDeviceService,
      storage,
    }),
    ...serviceOverrides,
  });
  await storeScenarioData(runtime, scenario);
  return launchApp(runtime, controls, storage);
}
