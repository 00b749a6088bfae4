import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { InterfaceProviders } from '@/components/ui/InterfaceProviders';
import { appearanceReducer } from '@/redux/appearanceSlice';

import { ClipCapture } from './ClipCapture';

const mockCamera = { allowed: true, recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle, useState } = jest.requireActual<typeof import('react')>('react');
  const ask = async () => ({ granted: mockCamera.allowed });
  return {
    Camera: { requestCameraPermissionsAsync: ask, requestMicrophonePermissionsAsync: ask },
    CameraView({ ref, onCameraReady }: { ref: never; onCameraReady: () => void }) {
      const [ready] = useState(() => onCameraReady);
      useImperativeHandle(ref, () => mockCamera as never);
      useEffect(() => ready(), [ready]);
      return null;
    },
  };
});
jest.mock('./clip', () => ({ keepClip: async (video: unknown) => ({ video, cover: null }) }));

const Stack = createNativeStackNavigator();

async function openCamera(allowed: boolean) {
  const onClip = jest.fn();
  mockCamera.allowed = allowed;
  render(
    <Provider store={configureStore({ reducer: { appearance: appearanceReducer } })}>
      <InterfaceProviders>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Camera">{() => <ClipCapture onClip={onClip} />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </InterfaceProviders>
    </Provider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return onClip;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a phone's recording is stopped within the minute, and handed on", async () => {
  mockCamera.recordAsync.mockReturnValue(
    new Promise((resolve) =>
      mockCamera.stopRecording.mockImplementation(() => resolve({ uri: 'file:///a.mov' })),
    ),
  );
  const onClip = await openCamera(true);
  fireEvent.press(screen.getByRole('button', { name: 'Start recording' }));
  await act(() => jest.advanceTimersByTimeAsync(59_000));
  expect(screen.getByText('0:59 / 1:00')).toBeTruthy();
  expect(onClip).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(900));
  expect(onClip).toHaveBeenCalledWith({
    video: expect.objectContaining({ uri: 'file:///a.mov' }),
    cover: null,
  });
});

test('without the camera, the library is still offered', async () => {
  await openCamera(false);
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a video' })).toBeTruthy();
});
