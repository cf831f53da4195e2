import { App } from '@gable/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browserServices';

// Tests pass the port in the URL, so that one build serves any server.
const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
const services = createBrowserServices(`http://${location.hostname}:${Number(apiPort)}`);

registerRootComponent(() => <App services={services} />);
