import { PRIVACY_PATH } from '@studio/core';

import { renderPage } from '../frame/document';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';

const SECTIONS: Record<string, string[]> = {
  'If you are a client': [
    'Your instructor keeps your name, your phone number and email address, which messages you agreed to, your answers on forms, and any notes. Forms can ask about your health. Your bookings, attendance and payments, and the messages sent to you, are kept too.',
    'Only your instructor sees these, and any assistant that they connect. Assistants never see your answers on forms. The public schedule shows counts and no names. Your own page shows your first name, classes and balance to whoever has its link.',
    'Ask your instructor to see, correct or delete your details. Thirty days after they delete you, your name, contact details, notes, answers and messages are erased. Amounts and counts stay, with no name.',
  ],
  'If you are an instructor': [
    'The server keeps your email address, a hash of any password, your studio and its clients, and your credits and their purchases. Your phone keeps recent registers and your client list, so that it works with no signal.',
    'Contacts leave your phone only when you tick them. A photo of a paper form is read and not stored.',
    'Settings can export everything, or delete the account, which erases all of it. Only the names of your public links and the numbers of your store purchases remain, so that nobody else can use them.',
  ],
  'Who else handles it': [
    'Whoever runs this server may use providers to send email and messages and to read scanned forms, and may keep backups for a time. They get only what that job needs. Crash reports, where they are on, hold no client details.',
    'These pages set no cookie, track nobody and load nothing from another site. Nothing is sold or used for advertising.',
  ],
  'Short-lived records': [
    'A sign-in code lasts 10 minutes, and a record of sign-in attempts a day. A phone stays signed in for 90 days from its last use. The reply to a change is kept for 30 days, so that a repeat does no harm. The status page of a sign-up lasts 180 days.',
  ],
};

export const privacyRoutes: PageRoutes = (app, { settings }) => {
  app.get(PRIVACY_PATH, { schema: { hide: true } }, (_request, reply) => {
    if (settings.PRIVACY_URL) return reply.redirect(settings.PRIVACY_URL);
    const policy = (
      <main>
        <h1>Privacy</h1>
        {Object.entries(SECTIONS).map(([heading, paragraphs]) => (
          <section class="card">
            <h2>{heading}</h2>
            {paragraphs.map((text) => (
              <p>{text}</p>
            ))}
          </section>
        ))}
      </main>
    );
    return sendPage(reply, renderPage({ title: 'Privacy', style: 'privacy.css' }, policy));
  });
};
