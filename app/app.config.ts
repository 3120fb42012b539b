import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that differ between builds to app.json. */
export default function withSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const { API_URL, SENTRY_DSN, EAS_BUILD } = process.env as Partial<Record<string, string>>;
  if (EAS_BUILD !== undefined && API_URL?.startsWith('https://') !== true) {
    throw new Error("Set API_URL to your server's https address before building the app.");
  }
  return { ...config, extra: { ...config.extra, apiUrl: API_URL, sentryDsn: SENTRY_DSN } };
}
