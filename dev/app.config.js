const releaseConfig = require('../app.config');

// Expo resolves asset paths against the directory of this file.
const config = JSON.parse(JSON.stringify(releaseConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./assets/') ? `.${value}` : value,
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
