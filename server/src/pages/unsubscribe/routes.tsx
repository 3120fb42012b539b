import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import type { StudioRow } from '../../db/tables/accounts';
import { rateGuard } from '../../http/limits';
import { messagePage } from '../frame/message-page';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { Refusal } from '../../refusal';
import { recordConsent } from '../../features/clients/clients';
import { UNSUBSCRIBE_PATH } from '../../features/messages/delivery';

type Subscription = StudioRow & { client_id: string; address: string | null };

const DEAD_LINK = new Refusal(404, {
  code: 'not_found',
  message:
    'This link no longer works. To stop the emails, use the link in the latest one, or tell your instructor.',
});

function subscriptionFor(db: Db, token: string): Promise<Subscription> {
  if (!/^[\w-]+$/.test(token)) throw DEAD_LINK;
  return db
    .selectFrom('message_deliveries')
    .innerJoin('studios', 'studios.id', 'message_deliveries.studio_id')
    .selectAll('studios')
    .select(['client_id', 'address'])
    .where('unsubscribe_token', '=', token)
    .executeTakeFirstOrThrow(() => DEAD_LINK);
}

/** Families share a mailbox, and its owner expects every email to it to stop. */
async function unsubscribe(scope: Scope, { client_id, address }: Subscription): Promise<void> {
  const clients = await scope.db
    .selectFrom('clients')
    .select('id')
    .where('deleted_at', 'is', null)
    .where((eb) => eb('id', '=', client_id).or('email', '=', address))
    .execute();
  const ids = clients.map(({ id }) => id);
  if (ids.length > 0) await recordConsent(scope, ids, { email_opt_in: false });
}

export const unsubscribeRoutes: PageRoutes = (app, services) => {
  const { store } = services;
  // Mail programs post a multipart or a URL-encoded form, and neither says anything we need.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: `${UNSUBSCRIBE_PATH}/:token`,
    schema: { hide: true },
    bodyLimit: 4096,
    onRequest: rateGuard(app, services, { max: 300, minutes: 1 }),
    async handler({ method, params }, reply) {
      const subscription = await subscriptionFor(store.shared, params.token);
      const { id, name, accent } = subscription;
      // Mail scanners fetch every link, so only a POST changes anything.
      if (method !== 'POST') {
        const actions = (
          <form method="post">
            <button class="button main">Unsubscribe</button>
          </form>
        );
        const text = `${name} will stop emailing this address, class reminders included.`;
        return sendPage(reply, messagePage({ title: 'Stop these emails?', text, accent, actions }));
      }
      await store.write(id, (scope) => unsubscribe(scope, subscription));
      const text = `${name} will not email you again. If you change your mind, tell your instructor.`;
      return sendPage(
        reply,
        messagePage({ title: 'You are unsubscribed', text, accent, icon: 'check' }),
      );
    },
  });
};
