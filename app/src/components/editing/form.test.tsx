import { packApi, packFields } from '@studio/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useWrite } from '../../data/cache';
import { navigationRef, useNavigation } from '../../navigation/use-navigation';
import { failure, fakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { ActionButton } from '../common';
import { FormDate, FormMoney, FormNumber, FormText, useLeaveGuard, useZodForm } from '.';

function PackForm() {
  const navigation = useNavigation();
  const form = useZodForm(packFields, { name: 'Five classes', sessions_total: 5, price: '40' });
  const sell = useWrite(packApi.create, { form });
  useLeaveGuard(form);
  const save = form.submit(async (pack) => {
    if (await sell.run({ body: { ...pack, client_id: 'zoe' } })) navigation.goBack();
  });
  return (
    <>
      <FormText form={form} name="name" label="Name" />
      <FormNumber form={form} name="sessions_total" label="Sessions" />
      <FormMoney form={form} name="price" label="Price" />
      <FormDate form={form} name="expires_on" label="Expires" />
      <ActionButton label="Save" onPress={save} />
    </>
  );
}

async function open(refusal?: Error) {
  const sent = fakeServer().on(packApi.create, ({ body }) => {
    if (refusal) throw refusal;
    return {
      ...body,
      id: 'pack',
      price: '0',
      owed: '0',
      waived: '0.00',
      paid: true,
      sessions_left: 5,
      expires_on: null,
      created_at: '',
    };
  });
  await renderScreen(<PackForm />);
  return sent;
}

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const save = () => fireEvent.press(screen.getByText('Save'));
const closed = () => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs'));

test.each(['8,50', '£8.50', ' 8.5 '])(
  'reads "%s" as 8.50, and leaves without asking once saved',
  async (typed) => {
    const sent = await open();
    type('Price', typed);
    type('Sessions', ' 10');
    save();
    await closed();
    expect(sent).toMatchObject([{ body: { price: '8.50', sessions_total: 10 } }]);
  },
);

test('shows every problem at once and sends nothing', async () => {
  const sent = await open();
  type('Name', ' ');
  type('Sessions', '2.5');
  type('Price', '€8');
  save();
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the amount in GBP.')).toBeOnTheScreen();
  expect(sent).toEqual([]);
});

test("puts the server's messages on their fields, shows the rest, and keeps what was typed", async () => {
  const fields = { name: 'Choose another name.', client_id: 'That client is deleted.' };
  await open(failure.refusal(422, { code: 'invalid', message: 'Check the form.', fields }));
  type('Price', '£8,50');
  save();
  expect(await screen.findByText('That client is deleted.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('OK'));
  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('£8,50');
});

test('asks before leaving unsaved typing', async () => {
  await open();
  type('Name', 'Ten classes');
  await act(() => Promise.resolve());
  act(() => navigationRef.goBack());
  fireEvent.press(await screen.findByText('Keep editing'));
  expect(await screen.findByDisplayValue('Ten classes')).toBeOnTheScreen();
  act(() => navigationRef.goBack());
  fireEvent.press(await screen.findByText('Discard'));
  await closed();
});

test('an edit sends only what she changed, and what may have been saved unheard', async () => {
  function PackEditor() {
    const form = useZodForm(packFields, { name: 'Five classes', sessions_total: 5, price: '40' });
    const change = useWrite(packApi.update, { form });
    return (
      <>
        <FormText form={form} name="name" label="Name" />
        <FormMoney form={form} name="price" label="Price" />
        <ActionButton label="Save" onPress={form.submit((body) => change.run({ id: 'p', body }))} />
      </>
    );
  }
  const failures = [undefined, failure.timeout()];
  const sent = fakeServer().on(packApi.update, () => {
    const next = failures.shift();
    if (next) throw next;
    return { id: 'p' } as never;
  });
  await renderScreen(<PackEditor />);
  const saveNumber = async (count: number) => {
    save();
    await waitFor(() => expect(sent).toHaveLength(count));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  };
  type('Price', '45');
  await saveNumber(1);
  type('Name', 'Gift');
  await saveNumber(2);
  fireEvent.press(await screen.findByText('Cancel'));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  type('Name', 'Five classes');
  await saveNumber(3);
  expect(sent.map(({ body }) => body)).toEqual([
    { price: '45.00' },
    { name: 'Gift' },
    { name: 'Five classes' },
  ]);
});
