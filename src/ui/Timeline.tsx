import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { joinClassNames } from './joinClassNames';
import { Text } from './Text';

export interface TimelineStep {
  label: string;
  /** `attention` is a current step that waits for the user. */
  status: 'done' | 'current' | 'attention' | 'upcoming';
  time?: string;
}

const MARKER_CLASS_NAMES: Record<TimelineStep['status'], string> = {
  done: 'bg-success-container',
  current: 'bg-primary-container',
  attention: 'bg-warning-container',
  upcoming: 'border-2 border-outline',
};

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { label, status, time } = step;
  const isActive = status === 'current' || status === 'attention';
  return (
    <View
      accessible
      accessibilityLabel={[label, t(`ui.timeline.${status}`), time].filter(Boolean).join(', ')}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View
          className={joinClassNames(
            'h-[26px] w-[26px] items-center justify-center rounded-full',
            MARKER_CLASS_NAMES[status],
          )}
        >
          {status === 'done' && <Icon name="checkmark" size={16} tone="success" />}
          {isActive && (
            <Icon name="ellipse" size={10} tone={status === 'current' ? 'primary' : 'warning'} />
          )}
        </View>
        {!isLast && (
          <View
            className={joinClassNames(
              'w-0.5 flex-1',
              status === 'done' ? 'bg-chart-savings' : 'bg-outline',
            )}
          />
        )}
      </View>
      <View
        className={joinClassNames(
          'flex-1 flex-row flex-wrap items-center justify-between gap-x-2 pt-px',
          !isLast && 'pb-3.5',
        )}
      >
        <Text
          weight={isActive ? 'semibold' : 'regular'}
          tone={status === 'upcoming' ? 'onSurfaceSubtle' : 'onSurface'}
        >
          {label}
        </Text>
        {time !== undefined && (
          <Text variant="caption" tone="onSurfaceSubtle">
            {time}
          </Text>
        )}
      </View>
    </View>
  );
}
