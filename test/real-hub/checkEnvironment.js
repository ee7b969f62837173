module.exports = function checkEnvironment() {
  for (const name of ['HUB_URL', 'HUB_TOKEN']) {
    if (!process.env[name]) {
      throw new Error(
        `${name} is not set. These tests need a disposable Home Assistant and an administrator's token: they restart the hub, change its time zone, and delete its mobile devices and sensor states.`,
      );
    }
  }
};
