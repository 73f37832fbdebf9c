export { useUnreadRequestCount } from './queries';
export { GuideScreen } from './screens/GuideScreen';
export { HelpScreen } from './screens/HelpScreen';
export { RequestFormScreen } from './screens/RequestFormScreen';
export { RequestScreen } from './screens/RequestScreen';
export { HelpSyncProvider } from './sync/HelpSyncProvider';
