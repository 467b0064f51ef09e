import type { ConfigContext, ExpoConfig } from 'expo/config';

function readVariable(name: string, pattern: RegExp, description: string): string {
  const value: unknown = process.env[name];
  if (typeof value === 'string' && pattern.test(value)) return value;
  throw new Error(`${name} must be ${description}, received ${JSON.stringify(value)}`);
}

/** Adds the operator's settings to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = readVariable(
    'API_URL',
    /^https:\/\/[^\s/?#]+$/,
    'an https: origin without a trailing slash',
  );
  const appId = readVariable(
    'APP_ID',
    /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
    'a reverse-DNS id such as com.example.advent',
  );
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      infoPlist: { ...config.ios?.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: { ...config.android, package: appId },
    extra: { ...config.extra, apiUrl },
  };
}
