export { useLiveStatus, type LiveStatus } from './useLiveStatus';
