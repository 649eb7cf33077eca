import {registerRootComponent} from 'expo';

import {App} from '../../App';
import {createBrowserDevice} from './createBrowserDevice';
import {loadFonts} from './fonts';

const apiUrl = `${location.origin}/api`;

async function startApp() {
  const [device] = await Promise.all([createBrowserDevice(apiUrl), loadFonts()]);
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
}

void startApp();
