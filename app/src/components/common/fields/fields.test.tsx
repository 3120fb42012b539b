import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { LookProvider } from '../../../theme';
import { Checklist, ChoiceField, DateField, DatesField, TagsField } from '..';

/** Renders a controlled field and returns a reader of its value. */
function hold<Value>(
  initial: Value,
  field: (value: Value, onChange: (value: Value) => void) => ReactElement,
): () => Value {
  const changed = jest.fn<undefined, [Value]>();
  function Holder(): ReactElement {
    const [value, setValue] = useState(initial);
    return field(value, (next) => {
      changed(next);
      setValue(next);
    });
  }
  render(<Holder />, { wrapper: LookProvider });
  return () => changed.mock.lastCall?.[0] ?? initial;
}

function press(role: string, name: string | RegExp): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

const people = [
  { value: 'zoe', label: 'Zoë Hart', detail: '+44 7700 900123' },
  { value: 'amy', label: 'Amy Hart', byHandOnly: true },
  { value: 'ben', label: 'Ben Cole' },
];

test('select all and none act on the rows found, and skip those to tick by hand', () => {
  const ticked = hold(['ben'], (value, onChange) => (
    <Checklist label="Find" options={people} value={value} onChange={onChange} />
  ));
  fireEvent.changeText(screen.getByLabelText('Find'), 'hart');
  press('button', 'Select all');
  expect(ticked()).toEqual(['ben', 'zoe']);
  press('checkbox', 'Amy Hart');
  expect(ticked()).toEqual(['ben', 'zoe', 'amy']);
  press('button', 'Select none');
  expect(ticked()).toEqual(['ben']);
});

test.each(['HART zoe', '07700 900123'])('a choice is found by "%s"', (query) => {
  const chosen = hold<string | null>(null, (value, onChange) => (
    <ChoiceField
      label="Client"
      options={people}
      value={value}
      onChange={onChange}
      onAdd={jest.fn()}
    />
  ));
  press('button', 'Client');
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
  press('radio', /Zoë/);
  expect(chosen()).toBe('zoe');
});

test('a missing choice can be added, and an existing one cannot', () => {
  const onAdd = jest.fn();
  hold<string | null>(null, (value, onChange) => (
    <ChoiceField label="Client" options={people} value={value} onChange={onChange} onAdd={onAdd} />
  ));
  press('button', 'Client');
  fireEvent.changeText(screen.getByLabelText('Search'), 'zoe hart');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Search'), ' Dee ');
  press('button', 'Add “Dee”');
  expect(onAdd).toHaveBeenCalledWith('Dee');
});

test('a tag counts while it is being typed, and is never doubled', () => {
  const tags = hold(['Mat'], (value, onChange) => (
    <TagsField label="Tags" value={value} onChange={onChange} suggestions={['Seniors']} />
  ));
  const type = (text: string): void => {
    fireEvent.changeText(screen.getByLabelText('Tags'), text);
  };
  type('mat');
  expect(tags()).toEqual(['Mat']);
  type('mate');
  type('maternity');
  expect(tags()).toEqual(['Mat', 'maternity']);
  type('maternity, SENIORS,');
  expect(tags()).toEqual(['Mat', 'maternity', 'Seniors']);
});

test('a date outside the limits cannot be picked', () => {
  const day = hold<string | null>('2027-02-10', (value, onChange) => (
    <DateField label="End" min="2027-02-09" max="2027-03-20" value={value} onChange={onChange} />
  ));
  press('button', /^End/);
  expect(screen.getByRole('radio', { name: /February 8$/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  press('button', 'Next year');
  press('radio', /March 20$/);
  expect(day()).toBe('2027-03-20');
});

test('several dates are kept in order and can be removed', () => {
  const days = hold(['2027-02-15'], (value, onChange) => (
    <DatesField label="Breaks" value={value} onChange={onChange} />
  ));
  press('button', 'Add dates');
  press('checkbox', /February 1$/);
  press('button', 'Done');
  expect(days()).toEqual(['2027-02-01', '2027-02-15']);
  press('button', /^Remove.*15/);
  expect(days()).toEqual(['2027-02-01']);
});
