import { MAX_ANSWER_LENGTH, type Question } from '@studio/core';
import type { ComponentChildren, InputHTMLAttributes, JSX } from 'preact';

import { Icon } from '../frame/icons';
import { answerName, isTicked, type Posted } from './posted';

/** What was typed and what is wrong with it, by input name. */
export interface Entries {
  values: Posted;
  problems: Partial<Record<string, string>>;
}

interface FieldProps {
  entries: Entries;
  name: string;
  label: string;
  required?: boolean;
  hint?: string;
}

function Caption({ label, required }: FieldProps): JSX.Element {
  return (
    <>
      {label}
      {!required && <span class="muted"> (optional)</span>}
    </>
  );
}

function Note({ entries, name, hint }: FieldProps): JSX.Element | null {
  const problem = entries.problems[name];
  if (problem === undefined && hint === undefined) return null;
  return (
    <p id={`${name}:note`} class={problem === undefined ? 'muted' : 'problem danger'}>
      {problem !== undefined && <Icon name="info" />}
      {problem ?? hint}
    </p>
  );
}

function described({ entries, name, hint }: FieldProps): {
  'aria-describedby'?: string;
  'aria-invalid'?: true;
} {
  const wrong = entries.problems[name] !== undefined;
  return {
    ...((wrong || hint !== undefined) && { 'aria-describedby': `${name}:note` }),
    ...(wrong && { 'aria-invalid': true }),
  };
}

function Labelled({
  children,
  ...field
}: FieldProps & { children: ComponentChildren }): JSX.Element {
  return (
    <div class="field">
      <label for={field.name}>
        <Caption {...field} />
      </label>
      {children}
      <Note {...field} />
    </div>
  );
}

export function Line({
  input,
  ...field
}: FieldProps & { input: InputHTMLAttributes }): JSX.Element {
  const { name, required, entries } = field;
  return (
    <Labelled {...field}>
      <input
        {...input}
        {...described(field)}
        id={name}
        name={name}
        required={required}
        value={entries.values[name]}
      />
    </Labelled>
  );
}

function Paragraph(field: FieldProps): JSX.Element {
  const { name, required, entries } = field;
  return (
    <Labelled {...field}>
      <textarea
        {...described(field)}
        id={name}
        name={name}
        required={required}
        rows={2}
        maxLength={MAX_ANSWER_LENGTH}
        value={entries.values[name]}
      />
    </Labelled>
  );
}

export function YesNo(field: FieldProps): JSX.Element {
  const { name, required, entries } = field;
  return (
    <fieldset class="field" role="radiogroup" id={name} {...described(field)}>
      <legend>
        <Caption {...field} />
      </legend>
      <div class="pair">
        {['Yes', 'No'].map((word) => (
          <label class="choice">
            <input
              type="radio"
              name={name}
              value={word}
              required={required}
              checked={entries.values[name] === word}
            />
            {word}
          </label>
        ))}
      </div>
      <Note {...field} />
    </fieldset>
  );
}

export function Tick({ entries, name, label }: FieldProps): JSX.Element {
  return (
    <label class="tick">
      <input type="checkbox" name={name} value="yes" checked={isTicked(entries.values[name])} />
      {label}
    </label>
  );
}

export function Answer({
  question,
  entries,
}: {
  question: Question;
  entries: Entries;
}): JSX.Element {
  const { key, label, required } = question;
  const field = { entries, label, required, name: answerName(key) };
  switch (question.type) {
    case 'text':
      return <Paragraph {...field} />;
    case 'yes_no':
      return <YesNo {...field} />;
    case 'number':
      // A number input would refuse a decimal comma in an English browser.
      return <Line {...field} input={{ inputMode: 'decimal', class: 'short' }} />;
    case 'date':
      return (
        <Line
          {...field}
          input={{ type: 'date', min: '1900-01-01', max: '2099-12-31', class: 'short' }}
        />
      );
    case 'signature_name':
      return (
        <Line
          {...field}
          hint="Type your full name to sign."
          input={{ class: 'signature', autocapitalize: 'words', autocomplete: 'off' }}
        />
      );
  }
}
