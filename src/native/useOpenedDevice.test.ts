import {act, renderHook, waitFor} from '@testing-library/react-native';
import {Alert} from 'react-native';

import {useOpenedDevice} from './useOpenedDevice';

const device = {};
const showAlert = jest.spyOn(Alert, 'alert');

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  showAlert.mockClear();
});

it('retries a transient failure without prompting', async () => {
  const openDevice = jest
    .fn()
    .mockRejectedValueOnce(new Error('Keystore is busy'))
    .mockResolvedValue(device);
  const {result} = renderHook(() => useOpenedDevice(openDevice));
  await waitFor(() => expect(result.current).toBe(device));
  expect(showAlert).not.toHaveBeenCalled();
});

it('lets the user retry a persistent failure', async () => {
  const openDevice = jest.fn().mockRejectedValue(new Error('Keystore is busy'));
  const {result} = renderHook(() => useOpenedDevice(openDevice));
  await waitFor(() => expect(showAlert).toHaveBeenCalledTimes(1), {timeout: 5_000});

  openDevice.mockResolvedValue(device);
  const retryButton = showAlert.mock.lastCall?.[2]?.[0];
  await act(async () => retryButton?.onPress?.());
  expect(result.current).toBe(device);
});
