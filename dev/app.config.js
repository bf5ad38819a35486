const path = require('node:path');

const releaseConfig = require('../app.config');

// Asset paths become absolute. Expo Go requests them as URLs, which would lose a "../" prefix.
const config = JSON.parse(JSON.stringify(releaseConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? path.join(__dirname, '..', value)
    : value,
);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  android: {
    ...config.android,
    // A development build loads its bundle from Metro over the network.
    blockedPermissions: config.android.blockedPermissions.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
  web: { favicon: '../assets/splash-icon.png' },
};
