import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { INTENT_STYLES, type Intent } from './intents';
import { joinClassNames } from './joinClassNames';

interface IconTileProps {
  icon: IconName;
  intent?: Intent;
  large?: boolean;
}

export function IconTile({ icon, intent = 'info', large = false }: IconTileProps): ReactNode {
  const { containerClassName, tone } = INTENT_STYLES[intent];
  return (
    <View
      className={joinClassNames(
        'items-center justify-center',
        large ? 'h-[88px] w-[88px] rounded-sheet' : 'h-11 w-11 rounded-control',
        containerClassName,
      )}
    >
      <Icon name={icon} size={large ? 42 : 24} tone={tone} />
    </View>
  );
}
