import productionConfig from '@advent/mobile/app.json';

const { expo } = productionConfig;
const APP_ID = 'dev.advent.calendar';

/** The production app's plugins and permissions under another id, so that both can be installed. */
export default {
  ...expo,
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  scheme: `${expo.scheme}-dev`,
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: APP_ID },
  android: { ...expo.android, package: APP_ID },
  web: { output: 'single', favicon: expo.icon },
};
