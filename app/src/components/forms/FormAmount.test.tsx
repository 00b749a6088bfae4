import { priceSchema } from '@social-commerce/domain/money/amount';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { Failure, unreachable } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { FormAmount } from './FormAmount';
import { FormNotice } from './FormNotice';

const save = jest.fn();

function PriceForm() {
  const form = useSchemaForm({
    schema: z.object({ price: priceSchema }),
    initialValues: { price: '' },
    amounts: ['price'],
    onSubmit: (body, { clientId }) => save({ ...body, clientId }),
  });
  return (
    <>
      <FormAmount form={form} name="price" label="Price" currency="BBD" />
      <FormNotice form={form} />
      <Button label="Save" onPress={form.submit} />
    </>
  );
}

const type = (text: string) => act(async () => fireEvent.changeText(screen.getByLabelText('Price'), text));
const submit = () => act(async () => fireEvent.press(screen.getByText('Save')));

beforeEach(() => {
  save.mockReset();
  render(<PriceForm />);
});

test('a decimal comma is sent as 2.55, never 255', async () => {
  await type('2,55');
  await submit();

  expect(save).toHaveBeenCalledWith(expect.objectContaining({ price: '2.55' }));
});

test.each([
  ['1.234', /thousands or cents/],
  ['-5', /negative/],
  ['', /Enter an amount/],
])('%j is not sent, and the cause is shown', async (typed, cause) => {
  await type(typed);
  await submit();

  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test("the server's problem with a field stays until that field is edited", async () => {
  save.mockRejectedValue(
    new Failure(422, { code: 'invalid', message: 'Invalid.', fields: { price: 'Too low.' } }),
  );
  await type('5');
  await submit();
  expect(screen.getByText('Too low.')).toBeOnTheScreen();

  await type('50');
  expect(screen.queryByText('Too low.')).toBeNull();
});

test('a failed save keeps what was typed, and its retry is the same request', async () => {
  save.mockRejectedValueOnce(unreachable());
  await type('$45');
  await submit();
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('$45');

  await submit();
  await submit();

  const [failed, retried, next] = save.mock.calls.map(([body]) => body);
  expect(retried).toEqual(failed);
  expect(next.clientId).not.toBe(failed.clientId);
});

test('a retry is a new request once the server has said that the first one was removed', async () => {
  save.mockRejectedValueOnce(new Failure(404, { code: 'already_removed', message: 'Removed.' }));
  await type('$45');
  await submit();
  await submit();

  const [refused, retried] = save.mock.calls.map(([body]) => body);
  expect(retried.clientId).not.toBe(refused.clientId);
});
