import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createPlatformServices } from './src/platform/createPlatformServices';
import { SystemTimePicker } from './src/platform/SystemTimePicker';
import { createAppStore } from './src/store/createAppStore';

// The store starts here, outside React, so its listeners also run in a background launch.
const services = createPlatformServices();
const store = createAppStore(services);

function Root() {
  return (
    <App store={store} services={services} TimePicker={SystemTimePicker} />
  );
}

AppRegistry.registerComponent(appName, () => Root);
