/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  ...require('../watchTargetDefaults'),
  type: 'watch-widget',
  name: 'VitalumeWatchWidget',
  // An embedded bundle's ID must start with its parent's.
  bundleIdentifier: '.watchkitapp.widget',
};
