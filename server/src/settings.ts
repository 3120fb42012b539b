import { z } from 'zod';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const webAddress = address(/^https?$/, 'https://example.com');

const whole = (min: number, max: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const lowerCaseList = z.string().transform((list) =>
  list
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);

const emailOrDomain = z.union([z.email(), z.string().regex(z.regexes.domain)]);

const environment = z.object({
  PORT: whole(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/database')
    .optional(),
  PUBLIC_URL: webAddress
    .refine((url) => /^\w+:\/\/[^/?#]+\/?$/.test(url), 'must have no path')
    .overwrite((url) => url.replace(/\/$/, ''))
    .optional(),
  PRIVACY_URL: webAddress.optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  SIGNUP_ALLOWLIST: lowerCaseList
    .transform((entries) => entries.map((entry) => entry.replace(/^\*?@/, '')))
    .refine(
      (entries) => entries.every((entry) => emailOrDomain.safeParse(entry).success),
      'must list email addresses or domains, such as jo@example.com,example.org',
    )
    .optional(),
  LOCAL_BILLING: z.stringbool({ error: 'must be on or off' }).optional(),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  SANDBOX_BUYERS: lowerCaseList
    .refine(
      (emails) => emails.every((email) => z.email().safeParse(email).success),
      'must list email addresses, such as review@example.com,me@example.com',
    )
    .optional(),
  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_LICENCE_KEY: z.base64('must be base64').optional(),
  SMS_WEBHOOK_URL: webAddress.optional(),
  WHATSAPP_WEBHOOK_URL: webAddress.optional(),
  WEBHOOK_SECRET: z
    .string()
    .refine(
      (secret) =>
        z
          .base64()
          .min(32)
          .safeParse(secret.replace(/^whsec_/, '')).success,
      'must be whsec_ followed by at least 24 bytes in base64',
    )
    .optional(),
  DAILY_MESSAGE_LIMIT: whole(0, 1_000_000).default(1000),
  VISION_URL: webAddress.optional(),
  VISION_MODEL: z.string().optional(),
  VISION_KEY: z.string().optional(),
});

export type Settings = z.output<typeof environment>;

export const SETTING_HELP: Record<keyof Settings, string> = {
  PORT: 'port to listen on (3000)',
  HOST: 'address to listen on (127.0.0.1)',
  DATA_DIR: 'folder of the SQLite database (./data)',
  DATABASE_URL: 'use this PostgreSQL database instead',
  PUBLIC_URL: 'origin that public links point to',
  PRIVACY_URL: 'your own privacy policy, in place of the built-in page',
  TRUST_PROXY: 'addresses of the reverse proxies in front',
  SMTP_URL: 'mail server; without it, sign-in codes are printed here',
  MAIL_FROM: 'sender of email',
  SIGNUP_ALLOWLIST: 'emails and domains that may open a studio (anyone)',
  LOCAL_BILLING: 'on or off: accept free local credit purchases',
  APP_STORE_BUNDLE_ID: 'accept App Store purchases for this app',
  SANDBOX_BUYERS: 'accounts whose free App Store Sandbox purchases are credited',
  PLAY_PACKAGE_NAME: 'accept Google Play purchases for this app',
  PLAY_LICENCE_KEY: "that app's public licence key",
  SMS_WEBHOOK_URL: 'where text messages are posted',
  WHATSAPP_WEBHOOK_URL: 'where WhatsApp messages are posted',
  WEBHOOK_SECRET: 'signs those posts and their callbacks',
  DAILY_MESSAGE_LIMIT: 'messages per studio per day through the gateways (1000)',
  VISION_URL: 'OpenAI-compatible service that reads scanned forms',
  VISION_MODEL: "that service's model",
  VISION_KEY: "that service's key",
};

/** Each setting on the left is of no use without the one on the right. */
const COMPANIONS: [keyof Settings, keyof Settings][] = [
  ['PLAY_PACKAGE_NAME', 'PLAY_LICENCE_KEY'],
  ['PLAY_LICENCE_KEY', 'PLAY_PACKAGE_NAME'],
  ['SMS_WEBHOOK_URL', 'WEBHOOK_SECRET'],
  ['WHATSAPP_WEBHOOK_URL', 'WEBHOOK_SECRET'],
  ['VISION_URL', 'VISION_MODEL'],
];

/** Throws naming each wrong setting, and never its value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const read = environment.safeParse(Object.fromEntries(given));
  if (!read.success) {
    const problems = read.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
    throw new Error(problems.join('\n'));
  }
  for (const [setting, companion] of COMPANIONS) {
    if (read.data[setting] !== undefined && read.data[companion] === undefined) {
      throw new Error(`${setting} also needs ${companion}.`);
    }
  }
  return read.data;
}
