/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  ...require('../watchTargetDefaults'),
  type: 'watch',
  name: 'VitalumeWatch',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
};
