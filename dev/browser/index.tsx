import {registerRootComponent} from 'expo';

import {App} from '../../App';
import {createBrowserDevice} from './createBrowserDevice';
import {loadFonts} from './fonts';

const apiUrl = `${location.origin}/api`;

async function startApp() {
  const [device] = await Promise.all([createBrowserDevice(apiUrl), loadFonts()]);
  // The benchmark times the app from here, which leaves out the stand-ins' own start-up.
  performance.mark('app-start');
  registerRootComponent(() => <App device={device} apiUrl={apiUrl} />);
}

void startApp();
