import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/native/haptics';
import { maxBarFontScale, motion, shadows, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';
import { TAB_BAR_HEIGHT, useBottomBarOffset } from './useBottomInset';

/** Returns a `tabBarIcon` option that shows `activeIcon` on the selected tab. */
export function createTabIcon(
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function renderTabIcon({ focused, size }) {
    return (
      <Icon
        name={focused ? activeIcon : icon}
        size={size}
        tone={focused ? 'onPrimaryContainer' : 'onSurfaceSubtle'}
      />
    );
  };
}

/** The floating tab bar. It reads the `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode | null {
  const bottom = useBottomBarOffset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      accessibilityRole="tablist"
      className="absolute inset-x-4 flex-row items-center rounded-full border border-outline bg-surface px-[5px]"
      style={{ bottom, height: TAB_BAR_HEIGHT, ...shadows.floating }}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          selected={index === state.index}
          onPress={() => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (index === state.index || event.defaultPrevented) return;
            playSelectionHaptic();
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  selected: boolean;
  onPress: () => void;
}

function Tab({
  options: { title, tabBarIcon, tabBarBadge },
  selected,
  onPress,
}: TabProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View
      layout={LinearTransition.duration(motion.fade.duration)}
      style={{ flexGrow: selected ? 0 : 1 }}
    >
      <SpringPressable
        accessibilityRole="tab"
        accessibilityLabel={title}
        aria-selected={selected}
        aria-valuetext={tabBarBadge ? t('ui.unreadBadge', { badge: tabBarBadge }) : undefined}
        onPress={onPress}
        className={joinClassNames(
          'h-11 flex-row items-center justify-center gap-1.5 rounded-full',
          selected ? 'bg-primary-container px-3' : 'bg-surface',
        )}
      >
        <View className={selected && tabBarBadge ? 'mr-1.5' : 'mr-0'}>
          {tabBarIcon?.({ focused: selected, color: colors.onSurface, size: 22 })}
          {Boolean(tabBarBadge) && (
            <View className="absolute -top-1.5 left-3 h-4 min-w-4 items-center rounded-full bg-error px-1">
              <Text variant="caption" weight="semibold" tone="surface" allowFontScaling={false}>
                {tabBarBadge}
              </Text>
            </View>
          )}
        </View>
        {selected && (
          <Text
            variant="label"
            weight="semibold"
            tone="onPrimaryContainer"
            maxFontSizeMultiplier={maxBarFontScale}
          >
            {title}
          </Text>
        )}
      </SpringPressable>
    </Animated.View>
  );
}
