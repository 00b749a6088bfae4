import { NavigationContext } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Provider } from 'react-redux';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { appearanceReducer } from '@/redux/appearanceSlice';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { InterfaceProviders } from './InterfaceProviders';
import { Sheet } from './Sheet';
import { SheetWindow } from './SheetWindow';
import { Skeleton } from './Skeleton';
import { Stepper } from './Stepper';
import { TextField } from './TextField';

async function show(element) {
  render(
    <Provider store={configureStore({ reducer: { appearance: appearanceReducer } })}>
      <InterfaceProviders>{element}</InterfaceProviders>
    </Provider>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a loading button takes no second press', async () => {
  const onPress = jest.fn();
  await show(<Button label="Publish" loading onPress={onPress} />);
  press('Publish');
  expect(onPress).not.toHaveBeenCalled();
});

test('a field in a sheet counts an emoji once and passes on text beyond its limit', async () => {
  const onChangeText = jest.fn();
  await show(
    <Sheet open title="Offer" onClose={jest.fn()}>
      <TextField label="Note" value="Hi 🚲" maxCharacters={5} onChangeText={onChangeText} />
    </Sheet>,
  );
  expect(screen.getByText('4/5')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Note'), 'A longer note');
  expect(onChangeText).toHaveBeenCalledWith('A longer note');
});

test('a stepper stops at its limit', async () => {
  const onChange = jest.fn();
  await show(<Stepper label="Quantity" value={3} max={3} onChange={onChange} />);
  press('Increase quantity');
  press('Decrease quantity');
  expect(onChange.mock.calls).toEqual([[2]]);
});

function Copier() {
  const toast = useToast();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Share" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Link" onClose={() => setOpen(false)}>
        <Button label="Copy" onPress={() => toast('Copied')} />
      </Sheet>
    </>
  );
}

test("a toast is drawn in an open sheet's window, and outlasts the sheet", async () => {
  await show(<Copier />);
  press('Share');
  press('Copy');
  expect(within(screen.UNSAFE_getByType(SheetWindow)).getByText('Copied')).toBeOnTheScreen();
  press('Close');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

let answer;
function Asker() {
  const confirm = useConfirm();
  return (
    <Button label="Ask" onPress={() => (answer = confirm({ title: 'Sure?', confirmLabel: 'Remove' }))} />
  );
}

test('a question is answered with no when another screen opens', async () => {
  const listeners = new Map();
  const addListener = (event, listener) => void listeners.set(event, listener);
  await show(
    <NavigationContext value={{ addListener } as never}>
      <Asker />
    </NavigationContext>,
  );
  press('Ask');
  act(() => listeners.get('blur')());
  await expect(answer).resolves.toBe(false);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test.each([
  ['Remove', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers a question with %s', async (button, expected) => {
  await show(<Asker />);
  press('Ask');
  press(button);
  await expect(answer).resolves.toBe(expected);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a screen that fails to draw can be retried', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Skeleton />;
  }
  await show(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  broken = false;
  press('Retry');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  logged.mockRestore();
});
