import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, withInfoPlist } from 'expo/config-plugins';

function validateVariable(name: string, value: unknown, pattern: RegExp, description: string): string {
  if (typeof value === 'string' && pattern.test(value)) return value;
  throw new Error(`${name} must be ${description}, received ${JSON.stringify(value)}`);
}

/** Expo applies the dev launcher's plugin whenever any workspace installs it, although it is not linked here. */
function removeDevLauncherKeys(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

/** AsyncStorage's default limit on Android is 6 MB, which the strokes of handwritten doors can exceed. */
function raiseStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: '200' }] };
  });
}

/** Adds the operator's settings to app.json. */
export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const apiUrl = validateVariable(
    'API_URL',
    process.env.API_URL,
    /^https:\/\/[^\s/?#]+$/,
    'an https: origin without a trailing slash',
  );
  const appId = validateVariable(
    'APP_ID',
    process.env.APP_ID,
    /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
    'a reverse-DNS id such as com.example.advent',
  );
  const releaseConfig: ExpoConfig = {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: appId,
      infoPlist: { ...config.ios?.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: { ...config.android, package: appId },
    extra: { ...config.extra, apiUrl },
  };
  return raiseStorageLimit(removeDevLauncherKeys(releaseConfig));
}
