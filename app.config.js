const { version } = require('./package.json');

module.exports = {
  name: 'Spendlight',
  slug: 'spendlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
