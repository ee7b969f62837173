const { version } = require('../package.json');

module.exports = {
  name: 'Vitalume',
  slug: 'vitalume',
  scheme: 'vitalume',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
};
