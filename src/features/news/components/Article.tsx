import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhotoUrl } from '@/api';
import { formatFullDate } from '@/lib/dateFormat';
import { Card, Divider, Markdown, Photo, Text } from '@/ui';
import type { NewsItem } from '../queries';

export function Article({ item }: { item: NewsItem }): ReactNode {
  const getPhotoUrl = usePhotoUrl();
  return (
    <Card padded={false}>
      {item.imageUrl !== null && (
        <Photo
          uri={getPhotoUrl(item.imageUrl, 'full')}
          previewUri={getPhotoUrl(item.imageUrl, 'card')}
          className="aspect-video"
        />
      )}
      <View className="gap-4 p-4">
        <View className="gap-2">
          <Text variant="label" tone="onSurfaceSubtle">
            {formatFullDate(item.publishedAt)}
          </Text>
          <Text variant="title" weight="bold" accessibilityRole="header">
            {item.title}
          </Text>
          <Text tone="onSurfaceVariant">{item.summary}</Text>
        </View>
        <Divider />
        <Markdown source={item.body} />
      </View>
    </Card>
  );
}
