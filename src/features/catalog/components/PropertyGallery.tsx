import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { usePhotoUrl } from '@/api';
import { Photo, PhotoLabel, PhotoViewer } from '@/ui';

interface PropertyGalleryProps {
  photoPaths: string[];
  width: number;
  height: number;
}

export function PropertyGallery({ photoPaths, width, height }: PropertyGalleryProps): ReactNode {
  const { t } = useTranslation();
  const getPhotoUrl = usePhotoUrl();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = photoPaths.map((path) => ({
    uri: getPhotoUrl(path, 'full'),
    previewUri: getPhotoUrl(path, 'card'),
  }));
  if (photos.length === 0) {
    return <Photo uri={null} fallbackIcon="business-outline" style={{ width, height }} />;
  }

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: photo, index }) => (
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('catalog.gallery.openPhoto', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo {...photo} fallbackIcon="business-outline" style={{ width, height }} />
          </Pressable>
        )}
      />
      {photos.length > 1 && (
        <PhotoLabel text={`${visibleIndex + 1} / ${photos.length}`} className="bottom-10 right-4" />
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
