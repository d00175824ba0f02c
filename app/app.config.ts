import type { ExpoConfig } from 'expo/config';

// Not `in.dinbahi.app`: `in` is a Kotlin keyword.
const APPLICATION_ID = 'app.dinbahi.mobile';
const BRAND_COLOR = '#B94A00';
const NOTIFICATION_ICON = './assets/notification-icon.png';

/** Relative to android/app. npm installs notifee in the workspace root. */
const NOTIFEE_MAVEN_DIRECTORY = '../../../node_modules/@notifee/react-native/android/libs';

/** Optional. Without it, Android draws the field trail with no map under it. */
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

/**
 * The app never requests motion data, but expo-location links that API, and App Store Connect then
 * rejects a build without its text. The share sheet's "Save Image" crashes without the `Add` text.
 */
const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Dinbahi uses the camera to scan the attendance code, take a selfie when your employer asks for one, and photograph staff documents.',
  NSLocationWhenInUseUsageDescription:
    'Dinbahi uses your location to check that a scan is at the workplace, to stamp selfies and to set where an outlet is.',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'If you are field staff, Dinbahi shares your location with your employer every 10 minutes from check-in to check-out, even when the app is closed.',
  NSMotionUsageDescription: 'Dinbahi does not read your motion or fitness activity.',
  NSPhotoLibraryAddUsageDescription:
    'Dinbahi saves a staff document to your photos when you choose Save Image.',
  NSPhotoLibraryUsageDescription: 'Dinbahi adds the photos that you choose to a staff record.',
};

const HINDI_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'हाज़िरी का कोड स्कैन करने, मालिक के माँगने पर सेल्फ़ी लेने और स्टाफ़ के कागज़ों की फ़ोटो लेने के लिए दिनबही को कैमरा चाहिए।',
  NSLocationWhenInUseUsageDescription:
    'स्कैन काम की जगह पर हुआ है यह जाँचने, सेल्फ़ी पर जगह लिखने और आउटलेट की जगह तय करने के लिए दिनबही को आपकी लोकेशन चाहिए।',
  NSLocationAlwaysAndWhenInUseUsageDescription:
    'अगर आप फ़ील्ड स्टाफ़ हैं, तो आने के स्कैन से जाने के स्कैन तक दिनबही हर 10 मिनट में आपकी लोकेशन मालिक को भेजता है, ऐप बंद होने पर भी।',
  NSMotionUsageDescription: 'दिनबही आपके फ़ोन से मोशन या फ़िटनेस की जानकारी नहीं पढ़ता।',
  NSPhotoLibraryAddUsageDescription: 'आपके कहने पर दिनबही स्टाफ़ के कागज़ की फ़ोटो आपकी गैलरी में सेव करता है।',
  NSPhotoLibraryUsageDescription: 'आपकी चुनी हुई फ़ोटो दिनबही स्टाफ़ के रिकॉर्ड में जोड़ता है।',
};

/**
 * Declared by Expo's template or by a library, and used by no feature. WRITE_EXTERNAL_STORAGE
 * stays: on Android 9 and older, expo-image-picker needs it to open the camera.
 */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Dinbahi',
  slug: 'dinbahi',
  version: '1.0.0',
  scheme: 'dinbahi',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: { ios: ENGLISH_PERMISSION_TEXTS },
    hi: {
      ios: { CFBundleDisplayName: 'दिनबही', ...HINDI_PERMISSION_TEXTS },
      android: { app_name: 'दिनबही' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...ENGLISH_PERMISSION_TEXTS },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would copy one phone's queue and cached wages to another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which need RECEIVE_BOOT_COMPLETED.
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/logo.png', backgroundColor: '#141210' },
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: { light: BRAND_COLOR, dark: '#FB9A3C' } },
          timePicker: {
            headerBackground: { light: BRAND_COLOR },
            numbersSelectorColor: { light: BRAND_COLOR, dark: '#FB9A3C' },
          },
        },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/withMonitoringToolFlag',
    ['./plugins/withNotificationIcon', { icon: NOTIFICATION_ICON }],
  ],
};

export default config;
