import type { Form } from './contracts/forms';

/** What the builder starts an intake form from. The instructor can change every word. */
export const READY_MADE_INTAKE: Pick<Form, 'title' | 'kind' | 'fields'> = {
  title: 'Health questionnaire',
  kind: 'intake',
  fields: [
    { key: 'born', label: 'Date of birth', type: 'date', required: true },
    {
      key: 'doctor',
      label: 'Has a doctor advised you to limit exercise?',
      type: 'yes_no',
      required: true,
      flag: true,
    },
    {
      key: 'pregnant',
      label: 'Are you pregnant, or did you give birth in the past year?',
      type: 'yes_no',
      required: false,
      flag: true,
    },
    { key: 'injuries', label: 'Injuries or conditions', type: 'text', required: false, flag: true },
    { key: 'weekly', label: 'Hours of exercise a week', type: 'number', required: false },
    { key: 'emergency', label: 'Emergency contact and their number', type: 'text', required: true },
    { key: 'signature', label: 'Signature', type: 'signature_name', required: true },
  ],
};
