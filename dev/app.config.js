require('tsx/cjs');
const { createExpoConfig } = require('../app.config.ts');

module.exports = {
  ...createExpoConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'ru' },
};
