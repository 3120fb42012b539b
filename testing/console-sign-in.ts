import { accountApi, type Studio } from '@studio/core';
import { escapeRegExp } from 'lodash-es';

import { type Api, apiCaller } from './api-caller';
import type { ServerProcess } from './server-process';

/** Signs in, once per address, with the code that a server with no mail settings prints. */
export async function signUp(
  server: ServerProcess,
  email: string,
): Promise<{ api: Api; token: string; studio: Studio }> {
  const stranger = apiCaller(server.url);
  await stranger(accountApi.requestCode, { body: { email } });
  const [, code] = await server.printed(new RegExp(`code for ${escapeRegExp(email)}: (\\d+)`));
  const { token, studio } = await stranger(accountApi.verify, { body: { email, code } });
  return { api: apiCaller(server.url, token), token, studio };
}
