import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { motion } from '@/theme';
import { Icon, type IconName } from './Icon';
import { joinClassNames } from './joinClassNames';

const RETRY_DELAY_MS = 20_000;

interface PhotoProps {
  /** An absolute URL. */
  uri: string | null | undefined;
  /** A smaller rendition that is likely cached; it shows until `uri` loads, and if `uri` fails. */
  previewUri?: string;
  /** Shown when there is no photo or it fails to load. */
  fallbackIcon?: IconName;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
  className?: string;
}

/** A decorative remote image that fills its frame; `style` or `className` gives the frame a size. */
export function Photo({
  uri,
  previewUri,
  fallbackIcon = 'image-outline',
  contentFit = 'cover',
  style,
  className,
}: PhotoProps): ReactNode {
  // Failures are stored by URI, so a recycled list row does not inherit one.
  const [failedUris, setFailedUris] = useState<readonly string[]>([]);
  const source = [uri, previewUri].find(
    (candidate) => candidate && !failedUris.includes(candidate),
  );

  // A photo that failed without a connection appears once the connection returns.
  useEffect(() => {
    if (source || !uri) return;
    const timeout = setTimeout(() => setFailedUris([]), RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [source, uri]);

  return (
    <View
      aria-hidden
      style={style}
      className={joinClassNames(
        'items-center justify-center overflow-hidden',
        contentFit === 'cover' && 'bg-outline',
        className,
      )}
    >
      {source ? (
        <Image
          source={source}
          placeholder={source === uri ? previewUri : undefined}
          recyclingKey={source}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          // A cached copy of a local file would outlive the file's deletion.
          cachePolicy={source.startsWith('file:') ? 'memory' : 'memory-disk'}
          transition={motion.fade.duration}
          onError={() => setFailedUris((uris) => [...uris, source])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} size={32} tone="onSurfaceSubtle" />
      )}
    </View>
  );
}
