import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { Provider } from 'react-redux';

import { InterfaceProviders } from '@/components/ui/InterfaceProviders';
import { store } from '@/redux/store';

import { ShareSheet } from './ShareSheet';

jest.mock('./ShareRecipients', () => ({ ShareRecipients: () => null }));
jest.useFakeTimers();

function openSheet() {
  const [onClose, addListener] = [jest.fn(), jest.fn()];
  render(
    <Provider store={store}>
      <InterfaceProviders>
        <NavigationContext value={{ addListener } as never}>
          <ShareSheet item={{ type: 'listing', id: '1' }} open onClose={onClose} />
        </NavigationContext>
      </InterfaceProviders>
    </Provider>,
  );
  return { onClose, addListener };
}

test("the sheet closes without waiting for the system's share sheet, which it would cover", async () => {
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => undefined));
  const { onClose } = openSheet();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share link' })));
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/\/listings\/1$/) });
  expect(onClose).toHaveBeenCalled();
});

test('a sheet closes when another screen opens over its own', async () => {
  const { onClose, addListener } = openSheet();
  await act(async () => addListener.mock.calls.find(([event]) => event === 'blur')[1]());
  expect(onClose).toHaveBeenCalled();
});
