// The release configuration. dev/app.config.js derives the development one from it.
const { version } = require('./package.json');

const APPLICATION_ID = 'app.spendlight';

module.exports = {
  name: 'Spendlight',
  slug: 'spendlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  // Android follows the system through its DayNight theme, although prebuild asks for expo-system-ui.
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#16432C',
    },
    // Expo's template and expo-file-system declare these. The system file picker needs none.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The interface is in English, so a right-to-left device language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#FFDE1A',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0D1410' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};
