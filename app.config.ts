import type { ConfigContext, ExpoConfig } from 'expo/config';

/** What Expo's template and the native libraries request. Hourful uses none of it. */
const UNUSED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Extends `app.json`. A development build keeps the permissions, because it loads from Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
  const blockedPermissions = isDevelopmentBuild ? [] : UNUSED_PERMISSIONS;
  return { ...config, android: { ...config.android, blockedPermissions } };
}
