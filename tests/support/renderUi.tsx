import '../../global.css';
import '@/i18n';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Wrapper({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

/** Renders a UI primitive with the app's styles and strings, without the route tree. */
export function renderUi(element) {
  return renderAsync(element, { wrapper: Wrapper });
}
