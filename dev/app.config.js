require('tsx/cjs');
const productionConfig = require('../app.config.ts').default;

module.exports = { ...productionConfig, platforms: ['ios', 'android', 'web'] };
