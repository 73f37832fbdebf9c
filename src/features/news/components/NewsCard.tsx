import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhotoUrl } from '@/api';
import { formatDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Card, Photo, Text } from '@/ui';
import type { NewsItem } from '../queries';

interface NewsCardProps {
  item: NewsItem;
  /** Shows the image at the card's full width, above a larger title. */
  featured?: boolean;
}

export function NewsCard({ item, featured = false }: NewsCardProps): ReactNode {
  const getPhotoUrl = usePhotoUrl();
  const date = formatDate(item.publishedAt, useToday());
  const imageUrl = item.imageUrl === null ? null : getPhotoUrl(item.imageUrl, 'card');

  return (
    <Card
      padded={false}
      accessibilityLabel={`${item.title}, ${date}`}
      onPress={() => router.navigate({ pathname: '/news/[id]', params: { id: item.id } })}
    >
      {featured && imageUrl !== null && <Photo uri={imageUrl} className="aspect-video" />}
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1 gap-1">
          <Text variant="caption" tone="onSurfaceSubtle">
            {date}
          </Text>
          <Text
            variant={featured ? 'subtitle' : 'body'}
            weight="semibold"
            numberOfLines={4}
            style={!featured && { lineHeight: 21 }}
          >
            {item.title}
          </Text>
          <Text variant="label" tone="onSurfaceVariant" numberOfLines={featured ? 3 : 2}>
            {item.summary}
          </Text>
        </View>
        {!featured && imageUrl !== null && (
          <Photo uri={imageUrl} className="-mr-1 h-[84px] w-[84px] rounded-control" />
        )}
      </View>
    </Card>
  );
}
