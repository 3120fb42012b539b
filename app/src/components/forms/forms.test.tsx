import { type Form, formApi, READY_MADE_INTAKE } from '@studio/core';
import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { z } from 'zod';

import { useForms } from '../../data/forms';
import { fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient } from '../../testing/samples';
import { ActionButton } from '../common';
import { useZodForm } from '../editing';
import { AnswerField } from './AnswerField';
import { useSendIntakeForm } from './useSendIntakeForm';

const INTAKE: Form = {
  ...READY_MADE_INTAKE,
  id: 'form',
  studio_id: 'studio',
  slug: 'abc',
  open: true,
  url: 'https://example.com/f/abc',
};

describe('sending the intake form', () => {
  const client = aClient();

  function Sender(): ReactElement {
    const { send, chooser } = useSendIntakeForm(client);
    const label = useForms().data ? 'Send' : 'Loading';
    return (
      <>
        <ActionButton label={label} onPress={() => void send()} />
        {chooser}
      </>
    );
  }

  it("opens the phone's share sheet with the client's personal link", async () => {
    const server = fakeServer();
    const url = `${INTAKE.url}?token=secret`;
    server.on(formApi.list, () => onePage([INTAKE]));
    const asked = server.on(formApi.personalLink, () => ({ url, expires_at: '' }));
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderScreen(<Sender />);
    fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

    await waitFor(() => expect(share.mock.calls[0]?.[0].message).toContain(url));
    expect(asked).toMatchObject([{ id: INTAKE.id, body: { client_id: client.id } }]);
  });

  it('asks which form when the studio has several', async () => {
    const server = fakeServer();
    const antenatal = { ...INTAKE, id: 'antenatal', title: 'Antenatal' };
    const signup = { ...INTAKE, id: 'signup', title: 'Sign up', kind: 'signup' } as const;
    server.on(formApi.list, () => onePage([signup, INTAKE, antenatal]));
    const asked = server.on(formApi.personalLink, () => ({ url: antenatal.url, expires_at: '' }));
    await renderScreen(<Sender />);
    fireEvent.press(await screen.findByRole('button', { name: 'Send' }));

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    fireEvent.press(screen.getByText('Antenatal'));
    await waitFor(() => expect(asked).toMatchObject([{ id: antenatal.id }]));
  });

  it('offers to make one when there is none', async () => {
    fakeServer().on(formApi.list, () => onePage([]));
    await renderScreen(<Sender />);
    fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
    expect(await screen.findByText('No intake form yet')).toBeTruthy();
  });
});

describe('AnswerField', () => {
  const schema = z.object({ answers: z.record(z.string(), z.unknown()) });

  function Paper({ onSave }: { onSave: (values: object) => void }): ReactElement {
    const form = useZodForm(schema, {
      answers: { born: '03/04/1990', doctor: 'no', weekly: '2,5' },
    });
    return (
      <>
        {INTAKE.fields.map((question) => (
          <AnswerField
            key={question.key}
            form={form}
            name={`answers.${question.key}`}
            question={question}
          />
        ))}
        <ActionButton label="Save" onPress={form.submit((values) => onSave(values.answers))} />
      </>
    );
  }

  it('asks about an unclear answer, then submits clean ones', async () => {
    fakeServer();
    const onSave = jest.fn();
    await renderScreen(<Paper onSave={onSave} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText(/can be read two ways/)).toBeTruthy();

    fireEvent.changeText(screen.getByDisplayValue('03/04/1990'), '3 april 1990');
    await waitForElementToBeRemoved(() => screen.queryByText(/can be read two ways/));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    const clean = { born: '1990-04-03', doctor: false, weekly: 2.5, injuries: null };
    await waitFor(() => expect(onSave).toHaveBeenCalledWith(expect.objectContaining(clean)));
  });
});
