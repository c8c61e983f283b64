// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { registerBackgroundRefresh } from './native/backgroundRefresh';
import { nativeServices } from './native/services';
import { startSharedFileCleanup } from './native/shareSheet';
import { App } from './src/App';
import { createRuntime } from './src/runtime';

const runtime = createRuntime(nativeServices);

function Root() {
  return <App runtime={runtime} />;
}

registerBackgroundRefresh(runtime.refreshInBackground);
startSharedFileCleanup();
AppRegistry.registerComponent(appName, () => Root);
