import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { PhotoLabel } from './PhotoLabel';

const DISMISS_DISTANCE = 120;

interface PhotoViewerProps {
  photos: { uri: string; previewUri?: string }[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos, open while mounted: swipe to page, pinch or double-tap to zoom, pull to close. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  function closeAfterPull({ released, translateY }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
  }

  return (
    <Modal
      visible
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.photoBackdrop }}>
        <Gallery
          data={photos}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          onVerticalPull={closeAfterPull}
          renderItem={(photo) => (
            <Photo {...photo} contentFit="contain" style={{ width, height }} />
          )}
        />
        <View
          className="absolute inset-x-4 items-end justify-center"
          style={{ top: insets.top + 8 }}
        >
          {photos.length > 1 && (
            <PhotoLabel text={`${index + 1} / ${photos.length}`} className="left-0" />
          )}
          <IconButton variant="surface" icon="close" label={t('ui.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
