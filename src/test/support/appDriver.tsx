import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Linking, View} from 'react-native';

import {App} from '../../../App';
import {SEED_IDS} from '../../../dev/fakeApi/seed/seedConstants';
import {api, device, openSession} from './testContext';

export const SHIP_PATH = `/ships/${SEED_IDS.albatross}`;
export const OFFLINE_BANNER = /^Offline — last updated /;

/** A phone refuses a string outside `Text`, which the test renderer and a browser accept. */
function reportStrayStrings(nodes) {
  for (const node of [nodes].flat()) {
    if (typeof node === 'string') {
      console.error(`The string "${node}" is outside a Text component`);
    } else if (node && node.type !== 'Text') {
      reportStrayStrings(node.children);
    }
  }
}

/** Launches the app from the link `path`. */
export function launchApp(path = '/fleet') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`keelmark:/${path}`);
  const {rerender, toJSON} = render(<View />);
  rerender(
    <View>
      <Profiler id="app" onRender={() => reportStrayStrings(toJSON())}>
        <App device={device} apiUrl={api.url} />
      </Profiler>
    </View>,
  );
}

export async function launchSignedIn(path?: string, email?: string) {
  await openSession(email);
  launchApp(path);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toEqual([]));
}

export function relaunchApp(path?: string) {
  screen.unmount();
  launchApp(path);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Resolves once the background synchronization has stored the owner's last ship. */
export function waitUntilSynchronized() {
  return waitFor(() =>
    expect(device.storage.listKeys().join()).toContain(`${SEED_IDS.curlew}/synced-revision`),
  );
}
