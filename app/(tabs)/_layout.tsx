import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadRequestCount } from '@/features/help';
import { renderScreenWithErrorBoundary } from '@/shell/ScreenErrorBoundary';
import { createTabIcon, TabBar } from '@/ui';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const unreadRequestCount = useUnreadRequestCount();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenWithErrorBoundary}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: t('ui.tabs.catalog'),
          tabBarIcon: createTabIcon('business-outline', 'business'),
        }}
      />
      <Tabs.Screen
        name="calculator"
        options={{
          title: t('ui.tabs.calculator'),
          tabBarIcon: createTabIcon('calculator-outline', 'calculator'),
        }}
      />
      <Tabs.Screen
        name="help"
        options={{
          title: t('ui.tabs.help'),
          tabBarIcon: createTabIcon('chatbubbles-outline', 'chatbubbles'),
          tabBarBadge: unreadRequestCount,
        }}
      />
      <Tabs.Screen
        name="news"
        options={{
          title: t('ui.tabs.news'),
          tabBarIcon: createTabIcon('newspaper-outline', 'newspaper'),
        }}
      />
      <Tabs.Screen
        name="more"
        options={{ title: t('ui.tabs.more'), tabBarIcon: createTabIcon('grid-outline', 'grid') }}
      />
    </Tabs>
  );
}
