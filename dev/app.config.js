// Icons belong to the native build, which the root project makes.
const {
  icon,
  android: { adaptiveIcon, ...android },
  ...appConfig
} = require('../app.config');

module.exports = { ...appConfig, android, platforms: [...appConfig.platforms, 'web'] };
