export { advanceTime, createTestApp, startApp } from './createTestApp';
export * from './factories';
export { replyError, replyForeign, replyLost, replyNever, replyRaw } from './fakeNetwork';
export { renderScreen } from './renderScreen';
