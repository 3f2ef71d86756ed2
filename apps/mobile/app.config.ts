import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const { env } = process;

const APPLICATION_ID = env.APPLICATION_ID ?? 'app.hikingtracker.offline';
const BACKGROUND_COLOR = '#000000';
const ACCENT_COLOR = '#FFB340';

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Android does not know the `.gpx` extension, so other apps label such a file with any of these. */
const ANDROID_GPX_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

const MOTION_USAGE_TEXT =
  'Motion starts and stops recording for you, and the barometer measures your altitude and ascent.';

/** The template and the libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages and install attribution
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function getRelayUrl(): string | undefined {
  if (!env.RELAY_URL) return undefined;
  if (!/^wss?:\/\/\S+$/.test(env.RELAY_URL)) {
    throw new Error(`RELAY_URL must be a wss:// or ws:// URL, got "${env.RELAY_URL}"`);
  }
  return env.RELAY_URL;
}

const config: ExpoConfig = {
  name: 'Offline Hiking GPS Tracker',
  slug: 'offline-hiking-gps-tracker',
  version: packageJson.version,
  scheme: 'hikingtracker',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',

  extra: {
    relayUrl: getRelayUrl(),
    tileUrls: {
      vector: env.VECTOR_TILE_URL ?? 'https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf',
      elevation: env.ELEVATION_TILE_URL ?? 'https://tiles.mapterhorn.com/{z}/{x}/{y}.webp',
      glyphs:
        env.GLYPH_URL ??
        'https://protomaps.github.io/basemaps-assets/fonts/{fontstack}/{range}.pbf',
    },
    eas: { projectId: env.EAS_PROJECT_ID },
  },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX file',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
          UTTypeDescription: 'GPX file',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': [GPX_MIME_TYPE],
          },
        },
      ],
      // The app receives a copy, which it can read without security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },

  // modules/hiking-sensors declares the permissions for recording in its own manifest.
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },

  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location draws your track and shows where you are on the compass and the map. Your hikes are stored only on this phone.',
        locationAlwaysAndWhenInUsePermission:
          'With Always, your hikes are recorded while the phone is locked in your pocket. They are stored only on this phone.',
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: MOTION_USAGE_TEXT,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE_TEXT }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['./plugins/withHomeScreenName', { name: 'Hike Tracker' }],
    './plugins/withBackgroundLaunch',
    './plugins/withoutBackgroundFetch',
  ],
};

export default config;
