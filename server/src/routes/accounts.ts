import { accountApi } from '@studio/core';

import { bearerToken, type Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { openStudio, updateStudio } from '../workflows/studio';
import { requireAdmitted } from '../features/accounts/admission';
import { sendCode, spendCode } from '../features/accounts/codes';
import { deleteAccount } from '../features/accounts/deletion';
import { checkPassword, setPassword } from '../features/accounts/passwords';
import { studioView } from '../features/accounts/studio';
import { issueToken, revokeOtherTokens, revokeToken } from '../features/accounts/tokens';

const SIGN_IN_RATE = { max: 120, minutes: 1 };

export const accountRoutes: Routes = (api, services) => {
  const signInRate = rateGuard(api.app, services, SIGN_IN_RATE);

  api.serveOpen(accountApi.requestCode, signInRate, async ({ body }) => {
    await sendCode(services, body.email);
    return {};
  });

  api.serveOpen(accountApi.verify, signInRate, async ({ body: { email, code, password = '' } }) => {
    await (code === undefined
      ? checkPassword(services, email, password)
      : spendCode(services, email, code));
    await requireAdmitted(services, email);
    const { id } = await openStudio(services, email);
    return services.store.write(id, async (scope) => ({
      token: await issueToken(scope),
      studio: studioView(scope.studio, services.publicUrl()),
    }));
  });

  api.serveAction(
    accountApi.signOut,
    (scope, _input, { request }) => revokeToken(scope, bearerToken(request)),
    { unrecorded: true },
  );

  api.serveAction(accountApi.signOutOthers, (scope, _input, { request }) =>
    revokeOtherTokens(scope, bearerToken(request)),
  );

  api.serveUnlocked(
    accountApi.setPassword,
    async (scope, { body }, { request }) => {
      await setPassword(services, scope, body.password, bearerToken(request));
      return {};
    },
    { guard: signInRate },
  );

  api.serve(accountApi.getStudio, ({ studio }) =>
    Promise.resolve(studioView(studio, services.publicUrl())),
  );

  api.serve(accountApi.updateStudio, async (scope, { body }) =>
    studioView(await updateStudio(scope, body), services.publicUrl()),
  );

  api.serveUnlocked(accountApi.deleteStudio, async ({ studio }) => {
    await deleteAccount(services, studio.id);
    return {};
  });
};
