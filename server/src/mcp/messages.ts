import { field, MAX_RECIPIENTS, messageFields, placeholders } from '@studio/core';
import { compact, pick } from 'lodash-es';
import { z } from 'zod';

import { previewMessage } from '../features/messages/preview';
import { keepPreview, PREVIEW_MINUTES, sendPreview } from '../features/assistants/previews';
import { bounded, defineTool } from './tool';

const ROUTE_NOTES = {
  server: "The server sends these. Each recipient's status appears in the app's Messages tab.",
  phone:
    "This server has no gateway for the channel, so it sends nothing itself. The messages wait in the app's Messages tab for the instructor to send from the phone.",
};

const LINK_NOTE = 'The public schedule is switched off, so the link in this message will not open.';

const BRACE_NOTE = 'A brace in the body has no partner, so it will be sent as it is.';

export const messageTools = [
  defineTool({
    name: 'preview_message',
    description: `Step 1 of sending: shows who would get a message, who is excluded and a filled-in sample. It sends nothing. The body may use ${placeholders.map((name) => `{${name}}`).join(', ')}; class, date and time need a class or session audience. At most ${MAX_RECIPIENTS} recipients.`,
    needs: 'messages:send',
    input: messageFields,
    async run(scope, message, services) {
      const preview = await previewMessage(scope, services, message);
      const { recipient_count, recipients, excluded, route, cancelled_before_date } = preview;
      return {
        preview_id: await keepPreview(scope, { ...message, recipient_count }),
        recipient_count,
        route,
        sample: recipients[0]?.body ?? null,
        recipients: bounded(recipients.map(({ name }) => name)),
        excluded: bounded(excluded.map((client) => pick(client, 'client_id', 'name', 'reason'))),
        notes: compact([
          ROUTE_NOTES[route],
          preview.link_is_off && LINK_NOTE,
          preview.unpaired_brace && BRACE_NOTE,
          cancelled_before_date &&
            `{date} passes over the cancelled session on ${cancelled_before_date}. To write about that one, make it the audience.`,
        ]),
      };
    },
  }),

  defineTool({
    name: 'send_message',
    description: `Step 2 of sending: sends a preview from the last ${PREVIEW_MINUTES} minutes, once. First show the instructor the sample and the recipient count, and get their agreement. If the count has changed, nothing is sent.`,
    needs: 'messages:send',
    annotations: { destructiveHint: true, idempotentHint: true, openWorldHint: true },
    input: z.object({
      preview_id: field.id,
      recipient_count: field
        .wholeNumber(0, MAX_RECIPIENTS)
        .describe("The preview's count, as the instructor confirmed it."),
    }),
    async run(scope, { preview_id, recipient_count }, services) {
      const { id, route } = await sendPreview(scope, services, preview_id, recipient_count);
      return { batch_id: id, queued: recipient_count, route, notes: [ROUTE_NOTES[route]] };
    },
  }),
];
