export { ArticleScreen } from './screens/ArticleScreen';
export { NewsListScreen } from './screens/NewsListScreen';
