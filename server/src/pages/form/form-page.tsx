import { PRIVACY_PATH } from '@studio/core';
import type { JSX } from 'preact';

import type { StudioRow } from '../../db/tables/accounts';
import type { FormRow } from '../../db/tables/clients';
import { type RenderedPage, renderPage } from '../frame/document';
import { formatsFor } from '../../formats';
import { Icon } from '../frame/icons';
import { messagePage } from '../frame/message-page';
import { Answer, type Entries, Line, Tick, YesNo } from './inputs';
import { type PlaceChoice, PlaceSection } from './place-choice';
import { answerName, HONEYPOT } from './posted';

/** No client is among these, so no page can show one. */
export interface FormSetting {
  studio: Pick<StudioRow, 'name' | 'accent' | 'self_booking' | 'country' | 'currency' | 'timezone'>;
  form: FormRow;
  /** The way back to the schedule, while it is on. */
  back: { href: string; target?: string } | undefined;
}

interface FormState extends Entries {
  choice: PlaceChoice;
  /** About the form as a whole. */
  notice?: string;
  /** Carried through the post and back, unseen. */
  hidden: Record<string, string | undefined>;
}

const NAMES = [
  {
    name: 'first_name',
    label: 'First name',
    required: true,
    input: { autocomplete: 'given-name', maxLength: 80 },
  },
  { name: 'last_name', label: 'Last name', input: { autocomplete: 'family-name', maxLength: 80 } },
] as const;

const GUARDIAN = {
  name: 'guardian',
  label: 'Parent or carer',
  hint: 'If you are filling this in for a child, say who you are.',
  input: { autocomplete: 'off', maxLength: 160 },
} as const;

const SAME_PERSON = {
  name: 'same_person',
  label: 'Is this the person the link was sent to?',
  required: true,
};

const CONTACT = [
  { name: 'phone', label: 'Mobile number', input: { type: 'tel', autocomplete: 'tel' } },
  { name: 'email', label: 'Email', input: { type: 'email', autocomplete: 'email' } },
] as const;

const CONSENTS = [
  { name: 'sms_opt_in', label: 'By text message' },
  { name: 'whatsapp_opt_in', label: 'By WhatsApp' },
  { name: 'email_opt_in', label: 'By email' },
];

const PAGE = { style: 'form.css', frameable: true };

function Problems({ form, problems, notice }: FormSetting & FormState): JSX.Element | null {
  const questions = form.fields.map(({ key, label }) => ({ name: answerName(key), label }));
  const wrong = [...NAMES, SAME_PERSON, GUARDIAN, ...CONTACT, ...questions].filter(
    ({ name }) => name in problems,
  );
  if (wrong.length === 0 && notice === undefined) return null;
  return (
    <div class="card notice" role="alert" tabIndex={-1} autofocus>
      {notice !== undefined && <p>{notice}</p>}
      {wrong.length > 0 && <b>Not sent yet. Please check:</b>}
      {wrong.map(({ name, label }) => (
        <p>
          <a href={`#${name}`}>{label}</a> {problems[name]}
        </p>
      ))}
    </div>
  );
}

/** With both wordings in the button, the stylesheet shows the one for the chosen place. */
function SendButton({ offers, linked }: PlaceChoice): JSX.Element {
  const full = offers.filter(({ spaces_left }) => spaces_left === 0);
  const allFull = linked && full.length === offers.length;
  return (
    <button class="button main">
      {!allFull && <span class="if-open">{linked ? 'Ask for a place' : 'Send'}</span>}
      {full.length > 0 && (
        <span class={allFull ? undefined : 'if-full'}>Join the waiting list</span>
      )}
    </button>
  );
}

function FormPage(props: FormSetting & FormState): JSX.Element {
  const { studio, form, back, choice, hidden } = props;
  return (
    <main class="column">
      {back && (
        <a class="back" {...back}>
          <Icon name="back" />
          All classes
        </a>
      )}
      <header class="banner">
        <p>{studio.name}</p>
        <h1>{form.title}</h1>
      </header>
      <Problems {...props} />
      <form
        method="post"
        action={`/forms/${form.slug}/submit`}
        autocomplete="off"
        data-address={[`/f/${form.slug}`, hidden.linked].filter(Boolean).join('?')}
      >
        {/* A browser refills only a form whose first fields have the names that it remembers. */}
        <input type="hidden" name={`visit-${String(hidden.visit)}`} />
        <PlaceSection {...choice} formats={formatsFor(studio)} />
        <section class="card">
          <h2>Who is coming?</h2>
          <div class="details">
            {NAMES.map((detail) => (
              <Line {...detail} entries={props} />
            ))}
          </div>
          {SAME_PERSON.name in { ...props.problems, ...props.values } && (
            <YesNo {...SAME_PERSON} entries={props} />
          )}
          <Line {...GUARDIAN} entries={props} />
        </section>
        <section class="card">
          <div>
            <h2>Contact details</h2>
            <p class="muted">
              {hidden.token === undefined
                ? `Add a mobile number or an email, so that ${studio.name} can reply. For a child, give your own.`
                : 'This link is just for you. Details you leave blank stay as they are.'}
            </p>
          </div>
          <div class="details">
            {CONTACT.map((detail) => (
              <Line {...detail} entries={props} />
            ))}
          </div>
        </section>
        {form.fields.length > 0 && (
          <section class="card">
            <h2>A few questions</h2>
            {form.fields.map((question) => (
              <Answer question={question} entries={props} />
            ))}
          </section>
        )}
        <section class="card">
          <fieldset>
            <legend>
              <h2>May we message you?</h2>
              <span class="muted">For confirmations, reminders and changes to classes.</span>
            </legend>
            {CONSENTS.map((consent) => (
              <Tick {...consent} entries={props} />
            ))}
          </fieldset>
        </section>
        <label class="trap" aria-hidden="true">
          Leave this empty
          <input name={HONEYPOT} tabIndex={-1} autocomplete="off" />
        </label>
        {Object.entries(hidden).map(
          ([name, value]) =>
            value !== undefined && <input type="hidden" name={name} value={value} />,
        )}
        <SendButton {...choice} />
        <p class="muted footnote">
          {choice.offers.length > 0 &&
            `${studio.self_booking === 'anyone' ? 'The next page says whether you are booked' : 'Your instructor will confirm your place'}. There is nothing to pay now. `}
          Your details go only to {studio.name}.{' '}
          <a href={PRIVACY_PATH} target="_blank">
            Privacy
          </a>
        </p>
      </form>
    </main>
  );
}

export function formPage(setting: FormSetting, state: FormState): RenderedPage {
  const { studio, form } = setting;
  return renderPage(
    { ...PAGE, script: 'form.js', title: `${form.title} · ${studio.name}`, accent: studio.accent },
    <FormPage {...setting} {...state} />,
  );
}

/** For a form that asked for no place. One that did leads to its status page. */
export function sentPage({ studio, back }: FormSetting): RenderedPage {
  return messagePage({
    ...PAGE,
    title: 'Thank you',
    text: `${studio.name} has your details. You can close this page.`,
    accent: studio.accent,
    icon: 'check',
    actions: back && (
      <a class="button plain" {...back}>
        See all classes
      </a>
    ),
  });
}

export function closedFormPage({ studio }: FormSetting): RenderedPage {
  return messagePage({
    title: 'This form is closed',
    text: `${studio.name} is not taking answers here at the moment. Please ask them directly.`,
    accent: studio.accent,
    frameable: true,
  });
}

/** Someone filled it in while it was being deleted. */
export function deletedFormPage(): RenderedPage {
  return messagePage({
    title: 'This form is no longer in use',
    text: 'Your answers were not sent. Ask your instructor for a new link.',
    frameable: true,
  });
}

export function missingFormPage(): RenderedPage {
  return messagePage({
    title: 'Form not available',
    text: 'Check the link, or ask your instructor for a new one.',
    frameable: true,
  });
}
