import { act, render, renderHook } from '@testing-library/react-native';

import { QrCamera, useCameraAccess } from '@/device/camera';
import { useQrOutput } from '@/device/camera/useQrOutput.android';

import { appState, camera, permissions } from '../fakes';
import { settle } from './phone';

test('access is asked for on mount, and read again on return from Settings', async () => {
  permissions.camera = 'blocked';
  const { result } = renderHook(useCameraAccess);
  expect(result.current.access).toBe('checking');
  await act(settle);
  expect(result.current.access).toBe('denied');

  permissions.camera = 'granted';
  await act(() => appState.set('active'));
  expect(result.current.access).toBe('granted');
});

test('every read and failure is reported while the camera is active', async () => {
  const handlers = { onCode: jest.fn(), onError: jest.fn() };
  const { rerender } = render(<QrCamera active {...handlers} />);
  for (const text of ['v1.a', undefined, 'v1.a']) {
    await camera.see(text);
  }
  await camera.fail();
  rerender(<QrCamera active={false} {...handlers} />);
  await camera.see('v1.b');

  expect(handlers.onCode.mock.calls).toEqual([['v1.a'], ['v1.a']]);
  expect(handlers.onError).toHaveBeenCalledTimes(1);
});

test("Android's scanner reports text, and skips a code that has none", () => {
  const onCode = jest.fn();
  const { result } = renderHook(() => useQrOutput({ onCode }));
  result.current.read(undefined);
  result.current.read('v1.a');
  expect(onCode.mock.calls).toEqual([['v1.a']]);
});
