import { z } from 'zod';

import { client, consentFields, contactFields, newClient } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const questionTypes = ['text', 'number', 'yes_no', 'date', 'signature_name'] as const;
export type QuestionType = (typeof questionTypes)[number];

export const formKinds = ['intake', 'signup'] as const;

export const MAX_QUESTIONS = 50;

const question = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(questionTypes),
  required: z.boolean(),
  /** Its answers raise health alerts. */
  flag: z.boolean().optional(),
});
export type Question = z.output<typeof question>;

export const form = z.object({
  id: shape.id,
  studio_id: shape.id,
  title: z.string(),
  kind: z.enum(formKinds),
  fields: z.array(question),
  slug: z.string(),
  url: z.string(),
  /** A closed form takes no submissions. */
  open: z.boolean().default(true),
});
export type Form = z.output<typeof form>;

const answers = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type Answers = z.output<typeof answers>;

/** Carries the title and questions as they were, so it outlives edits to the form. */
const formResponse = z.object({
  id: shape.id,
  form_id: shape.id,
  client_id: shape.id,
  title: z.string(),
  fields: z.array(question),
  answers,
  submitted_at: shape.instant,
});
export type FormResponse = z.output<typeof formResponse>;

const questionFields = z.object({
  key: field
    .line(60)
    .regex(/^[a-z0-9][\w-]*$/i, 'Use letters, digits, hyphens and underscores in a key.')
    .refine((key) => !(key in Object.prototype), 'Choose another key.'),
  label: field.requiredLine(300),
  type: field.choice(questionTypes),
  required: field.flag.default(false),
  /** Left out of an edit, it stays as it was. */
  flag: field.flag.optional(),
});

export const formFields = z.object({
  title: field.requiredLine(120),
  kind: field.choice(formKinds),
  fields: z
    .array(questionFields, { error: 'Give a list of questions.' })
    .max(MAX_QUESTIONS, `A form has at most ${MAX_QUESTIONS} questions.`)
    .refine(
      (questions) => new Set(questions.map(({ key }) => key)).size === questions.length,
      'Give each question its own key.',
    ),
});

const newForm = formFields.extend({ id: field.id.optional(), open: field.flag.optional() });
export type NewForm = z.output<typeof newForm>;

const formChanges = newForm.omit({ id: true }).partial();
export type FormChanges = z.output<typeof formChanges>;

const responseQuery = field.pageQuery.extend({ client_id: field.id.optional() });
export type FormResponseQuery = z.output<typeof responseQuery>;

/** As typed, by question key. `answersTo` reads them, once the form's questions are known. */
const typedAnswers = z.record(z.string(), z.unknown(), {
  error: 'Give the answers as an object, by question key.',
});

const answeredForm = { form_id: field.id, answers: typedAnswers };

const newResponse = z.object({ ...answeredForm, client_id: field.id });
export type NewResponse = z.output<typeof newResponse>;

export const submission = contactFields.extend({
  ...consentFields.shape,
  /** Who fills it in for a child, and whose phone and email these are. */
  guardian: field.line(160).nullish(),
  answers: typedAnswers.nullish(),
  session_id: field.id.nullish(),
  class_id: field.id.nullish(),
  /** From a personal link. Under another first name, it is ignored. */
  token: field.line(100).nullish(),
  /** Names one filling-in, which tells two people of one name apart from a double submit. */
  visit: field.line(100).nullish(),
});
export type Submission = z.output<typeof submission>;

export const PERSONAL_LINK_DAYS = 30;

export const formApi = {
  list: {
    method: 'GET',
    path: '/forms',
    summary: 'List forms, oldest first',
    query: field.pageQuery,
    reply: shape.pageOf(form),
  },
  create: {
    method: 'POST',
    path: '/forms',
    summary: 'Create a form',
    body: newForm,
    reply: form,
    creates: true,
  },
  get: { method: 'GET', path: '/forms/:id', summary: 'Read a form', reply: form },
  update: {
    method: 'PATCH',
    path: '/forms/:id',
    summary: 'Change a form',
    body: formChanges,
    reply: form,
  },
  remove: {
    method: 'DELETE',
    path: '/forms/:id',
    summary: 'Delete a form and keep its answers',
    reply: field.nothing,
  },
  listResponses: {
    method: 'GET',
    path: '/form-responses',
    summary: 'List answers, newest first',
    query: responseQuery,
    reply: shape.pageOf(formResponse),
  },
  saveResponse: {
    method: 'POST',
    path: '/form-responses',
    summary: "Save a client's answers, as from paper. Required questions may be blank",
    body: newResponse,
    reply: formResponse,
    creates: true,
  },
  removeResponse: {
    method: 'DELETE',
    path: '/form-responses/:id',
    summary: "Delete a client's answers to one form, and the alerts they raised",
    reply: field.nothing,
  },
  moveResponse: {
    method: 'POST',
    path: '/form-responses/:id/move',
    summary: 'Give answers, and their alerts, to another client',
    body: z.object({ client_id: field.id }),
    reply: formResponse,
  },
  addClientWithAnswers: {
    method: 'POST',
    path: '/clients/with-answers',
    summary: 'Add a client and their answers together. Required questions may be blank',
    body: newClient.extend(answeredForm),
    reply: client,
    creates: true,
  },
  personalLink: {
    method: 'POST',
    path: '/forms/:id/personal-link',
    summary:
      "Make a link that fills in the form as one client, and may change that client's details",
    body: z.object({ client_id: field.id }),
    reply: z.object({ url: z.string(), expires_at: shape.instant }),
    creates: true,
  },
  submit: {
    method: 'POST',
    path: '/forms/:slug/submit',
    summary: 'Fill in a form, with no account. The reply is the same for new and known people',
    body: submission,
    /** With a place asked for, the address of this submission's status page. */
    reply: z.object({ status_url: z.string().optional() }),
  },
} as const satisfies Endpoints;
