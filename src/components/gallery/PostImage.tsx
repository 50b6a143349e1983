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
  // The key is part of the state because FlashList reuses this component for other posts.
  const [result, setResult] = useState<{imageKey: string; status: 'loaded' | 'failed'} | null>(null);
  const status = result?.imageKey === imageKey ? result.status : 'loading';

  return (
    <View className="flex-1 items-center justify-center">
      {status === 'loading' && size === 'full' && <ActivityIndicator color={colors.outline} />}
      {status === 'failed' ? (
        <ImageOff size={32} color={colors.outline} />
      ) : (
        <Image
          source={galleryApi?.getImageUrl(imageKey, size)}
          recyclingKey={imageKey}
          contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
          transition={150}
          style={StyleSheet.absoluteFill}
          onLoad={() => setResult({imageKey, status: 'loaded'})}
          onError={() => setResult({imageKey, status: 'failed'})}
        />
      )}
    </View>
  );
}
