import { clientApi, contactApi } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Linking } from 'react-native';

import { fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient } from '../../testing/samples';
import { ContactImporter } from './ContactImporter';

const known = aClient({ phone: '+447700900123' });

function person(givenName: string | null, ...numbers: string[]): object {
  const phones = numbers.map((number) => ({ number }));
  return { id: [givenName, ...numbers].join(), givenName, phones, emails: [] };
}

async function openWith(
  permission: object,
  people: object[] = [],
): Promise<ReturnType<typeof fakeServer>> {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(permission as never);
  jest.spyOn(Contact, 'getAllDetails').mockResolvedValue(people);
  const server = fakeServer();
  server.on(clientApi.list, () => onePage([known]));
  await renderScreen(<ContactImporter />);
  return server;
}

it('acceptance check 3: denied permission is explained, with a way to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openWith({ granted: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText(/reads your contacts so that/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add by hand' })).toBeTruthy();
});

it('acceptance check 4: a contact with a known number is flagged and left unticked', async () => {
  const server = await openWith({ granted: true }, [
    person('Twin', '07700 900555', '\u202a+44 (0)7700 900123\u202c'),
    person('Ben', '123', '07700 900456'),
    person(null, '999'),
  ]);
  const ben = aClient({ first_name: 'Ben' });
  const sent = server.on(contactApi.import, () => ({ items: [ben], flagged: [] }));
  const consents = server.on(clientApi.recordConsent, () => ({}));
  fireEvent.press(await screen.findByRole('button', { name: 'Select all' }));

  expect(screen.getByRole('checkbox', { name: /Twin.*Duplicate/, checked: false })).toBeTruthy();
  fireEvent.press(screen.getByRole('checkbox', { name: /999.*Check number/, checked: true }));
  fireEvent.press(screen.getByRole('button', { name: /Import 1 contact/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Record consent' }));
  expect(sent).toMatchObject([
    { body: { contacts: [{ first_name: 'Ben', phone: '07700 900456' }] } },
  ]);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'SMS' }));
  fireEvent.press(screen.getByRole('button', { name: /Save/ }));
  await waitFor(() =>
    expect(consents.map(({ body }) => body)).toEqual([{ sms_opt_in: true, client_ids: [ben.id] }]),
  );
});

it('flags the second of one person who is in the address book twice', async () => {
  await openWith({ granted: true }, [
    person('Ann', '07700 900777', '07700 900778'),
    person('Annie', '+447700900778'),
  ]);
  fireEvent.press(await screen.findByRole('button', { name: 'Select all' }));
  expect(screen.getByRole('checkbox', { name: /^Ann,/, checked: true })).toBeTruthy();
  expect(screen.getByRole('checkbox', { name: /Annie.*Matches Ann/, checked: false })).toBeTruthy();
});

it('takes the mobile, by its digits or else by its label', async () => {
  const labelled = [
    { label: 'home', number: '+1 202 555 0101' },
    { label: 'mobile', number: '+1 202 555 0102' },
  ];
  await openWith({ granted: true }, [
    person('Ann', '01422 555124', '07700 900777'),
    { ...person('Bea'), phones: labelled },
    person('Cy', '01422 555125'),
  ]);
  for (const name of [/Ann.*900777/, /Bea.*0102/, /Cy.*555125$/])
    expect(await screen.findByRole('checkbox', { name })).toBeTruthy();
});

it('lets a duplicate be ticked by hand, also with limited access', async () => {
  await openWith({ granted: true, accessPrivileges: 'limited' }, [person('Twin', '07700900123')]);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Twin/ }));

  expect(screen.getByRole('button', { name: /Import 1 contact/ })).toBeTruthy();
  expect(screen.getByText('Share more contacts')).toBeTruthy();
});

it('draws only a screenful of 5,000 contacts, and selects them all', async () => {
  await openWith(
    { granted: true },
    Array.from({ length: 5000 }, (_, n) => person(`Name ${n}`)),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Select all' }));

  expect(screen.getByRole('button', { name: /Import 5000 contacts/ })).toBeTruthy();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});
