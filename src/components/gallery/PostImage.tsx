import {Image} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import type {ImageSize} from '@services/gallery/schemas';

/** Fills its parent: a thumbnail covers it, and a full image fits inside it. */
export function PostImage({imageKey, size}: {imageKey: string; size: ImageSize}): ReactElement {
  const {galleryApi} = useServices();
  const {colors} = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View className="flex-1 items-center justify-center">
      {status === 'loading' && size === 'full' && <ActivityIndicator color={colors.outline} />}
      {status === 'failed' ? (
        <ImageOff size={32} color={colors.outline} />
      ) : (
        <Image
          source={galleryApi?.getImageUrl(imageKey, size)}

          contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
          transition={150}
          style={StyleSheet.absoluteFill}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}
