import type { Settings } from '../config/settings.ts';

/** The iOS bundle id and the Android package name. */
const APP_ID = 'com.sheaf.app';

/** The paths that AndroidManifest.xml also lists. Guest links open in the browser. */
const APP_LINK_PATHS = [
  '/app/items/*',
  '/app/rooms/*',
  '/app/folders/*',
  '/app/join/*',
];

function listFingerprints(settings: Settings): string[] {
  return (settings.ANDROID_CERTIFICATE_FINGERPRINTS ?? '')
    .split(',')
    .map(fingerprint => fingerprint.trim().toUpperCase())
    .filter(Boolean);
}

/** The web and iOS report PUBLIC_URL as the origin; Android reports the hash of the app's signing certificate. */
export function listPasskeyOrigins(settings: Settings): string[] {
  const androidOrigins = listFingerprints(settings).map(
    fingerprint =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [settings.PUBLIC_URL, ...androidOrigins];
}

export function buildAppleAssociation({ APPLE_TEAM_ID }: Settings) {
  const appIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
  return {
    webcredentials: { apps: appIds },
    applinks: {
      details: [
        {
          appIDs: appIds,
          components: APP_LINK_PATHS.map(path => ({ '/': path })),
        },
      ],
    },
  };
}

export function buildAndroidAssociation(settings: Settings) {
  const fingerprints = listFingerprints(settings);
  const statement = {
    relation: [
      'delegate_permission/common.get_login_creds',
      'delegate_permission/common.handle_all_urls',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  };
  return fingerprints.length > 0 ? [statement] : [];
}
