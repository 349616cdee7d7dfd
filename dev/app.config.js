require('tsx/cjs');
const { createBaseConfig } = require('../app.config.ts');

module.exports = { ...createBaseConfig('../assets'), platforms: ['ios', 'android', 'web'] };
