import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings, Modal } from 'react-native';
import { nativeServices } from '../../native/services';
import { App } from '../../src/App';
import { createRuntime } from '../../src/runtime';
import { createControlRegistry } from '../controls';
import { DevPanel } from '../panel/DevPanel';
import { createStandInServices } from '../standIns/services';

const controls = createControlRegistry();
const runtime = createRuntime(createStandInServices(controls, nativeServices));

/** The app on stand-ins. "Stand-ins" in React Native's dev menu opens the panel. */
export function PhoneWorkbench(): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useEffect(() => {
    DevSettings.addMenuItem('Stand-ins', () => setIsPanelOpen(true));
  }, []);
  return (
    <>
      <App runtime={runtime} />
      <Modal
        visible={isPanelOpen}
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <DevPanel runtime={runtime} controls={controls} />
      </Modal>
    </>
  );
}
