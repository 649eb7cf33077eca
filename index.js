import {registerRootComponent} from 'expo';

import {App} from './App';
import {readApiUrl} from './src/native/apiUrl';
import {createNotifications} from './src/native/notifications';
import {openNativeDevice} from './src/native/openNativeDevice';
import {useOpenedDevice} from './src/native/useOpenedDevice';

const apiUrl = readApiUrl();

// Created at the entry because Android delivers background events without mounting a component.
const notifications = createNotifications();

function openDevice() {
  return openNativeDevice(apiUrl, notifications);
}

function Root() {
  const device = useOpenedDevice(openDevice);
  return device && <App device={device} apiUrl={apiUrl} />;
}

registerRootComponent(Root);
