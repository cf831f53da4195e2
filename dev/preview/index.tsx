import { App } from '@gable/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browserServices';
import { cancelClicksAfterDrags } from './cancelClicksAfterDrags';

// Tests pass the port in the URL, so that one build serves any server.
const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
const services = createBrowserServices(`http://${location.hostname}:${Number(apiPort)}`);

cancelClicksAfterDrags();
registerRootComponent(() => <App services={services} />);
