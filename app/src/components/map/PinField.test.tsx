import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Provider } from 'react-redux';

import { InterfaceProviders } from '@/components/ui/InterfaceProviders';
import { appearanceReducer } from '@/redux/appearanceSlice';

import { PinField } from './PinField';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 13.0701, longitude: -59.5442 } }),
}));
jest.mock('@/hooks/useSession', () => ({ useMe: () => ({ abilities: { pinOwnLocation: true } }) }));
jest.mock('@/hooks/useGoBack', () => ({ useGoBack: () => jest.fn() }));

function pressUseMyLocation(granted: boolean) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never);
  const onChange = jest.fn();
  render(
    <Provider store={configureStore({ reducer: { appearance: appearanceReducer } })}>
      <InterfaceProviders>
        <PinField value={null} onChange={onChange} />
      </InterfaceProviders>
    </Provider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  return onChange;
}

test("the pin takes the phone's location, and the nearest town's name", async () => {
  const onChange = pressUseMyLocation(true);
  await screen.findByRole('button', { name: 'Use my location', busy: false });
  expect(onChange).toHaveBeenCalledWith({ lat: 13.0701, lng: -59.5442, label: 'Oistins' });
});

test('without permission or a Mapbox token, a town is chosen and no map is mounted', async () => {
  const onChange = pressUseMyLocation(false);
  expect(await screen.findByText(/has no map/)).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).not.toContain('MapView');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: 'Holetown' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith({ lat: 13.187, lng: -59.637, label: 'Holetown' });
});
