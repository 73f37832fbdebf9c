import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AttachmentSource } from '@/native/attachments/AttachmentFiles';
import { Icon, Spinner, SpringPressable, Text, type IconName } from '@/ui';
import { MAX_FILE_MEGABYTES, MAX_FILES_PER_REPLY } from '../../requestRules';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'photoLibrary', icon: 'images-outline' },
  { source: 'documents', icon: 'document-text-outline' },
];

interface SourcePickerProps {
  activeSource: AttachmentSource | null;
  onSelect: (source: AttachmentSource) => void;
}

/** A row rather than a sheet: iOS cannot present a picker while a modal is being dismissed. */
export function SourcePicker({ activeSource, onSelect }: SourcePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {SOURCES.map(({ source, icon }) => (
          <SpringPressable
            key={source}
            accessibilityLabel={t(`help.composer.sources.${source}`)}
            aria-busy={source === activeSource}
            disabled={activeSource !== null}
            onPress={() => onSelect(source)}
            className="flex-1 items-center gap-1 rounded-control bg-primary-container py-3"
          >
            <View className="h-7 justify-center">
              {source === activeSource ? (
                <Spinner tone="onPrimaryContainer" />
              ) : (
                <Icon name={icon} size={24} tone="onPrimaryContainer" />
              )}
            </View>
            <Text variant="label" weight="semibold" tone="onPrimaryContainer">
              {t(`help.composer.sources.${source}`)}
            </Text>
          </SpringPressable>
        ))}
      </View>
      <Text variant="caption" tone="onSurfaceSubtle" className="text-center">
        {t('help.composer.limits', {
          maxCount: MAX_FILES_PER_REPLY,
          maxMegabytes: MAX_FILE_MEGABYTES,
        })}
      </Text>
    </View>
  );
}
