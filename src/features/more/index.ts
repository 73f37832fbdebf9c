export { MoreScreen } from './screens/MoreScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
