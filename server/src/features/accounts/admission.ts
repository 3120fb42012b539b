import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { studioOwnedBy } from './studio';

/** The operator's list limits who may open a studio. Those who have one still sign in. */
export async function requireAdmitted({ settings, store }: Services, email: string): Promise<void> {
  const allowed = settings.SIGNUP_ALLOWLIST;
  if (!allowed || allowed.some((entry) => entry === email || email.endsWith(`@${entry}`))) return;
  if (await studioOwnedBy(store.shared, email)) return;
  throw new Refusal(403, {
    code: 'signup_closed',
    message: `This server opens studios only by invitation. Check the address, or ask whoever runs it to add ${email}.`,
  });
}
