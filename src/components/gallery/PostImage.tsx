import {Image} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';
import type {ImageSize} from '@services/gallery/schemas';

interface PostImageProps {
  imageKey: string;
  size: ImageSize;
  /** An image that failed is requested again when this changes. */
  retryKey: string;
}

/** Fills its parent: a thumbnail covers it, and a full image fits inside it. */
export function PostImage({imageKey, size, retryKey}: PostImageProps): ReactElement {
  const {galleryApi} = useServices();
  const {colors} = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedRetryKey, setFailedRetryKey] = useState<string | null>(null);
  if (failedRetryKey !== null && failedRetryKey !== retryKey) setFailedRetryKey(null);

  return (
    <View className="flex-1 items-center justify-center">
      {failedRetryKey !== null ? (
        <ImageOff size={32} color={colors.outline} />
      ) : (
        <>
          {!isLoaded && size === 'full' && <ActivityIndicator color={colors.outline} />}
          <Image
            source={galleryApi?.getImageUrl(imageKey, size)}
            contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
            transition={150}
            style={StyleSheet.absoluteFill}
            onLoad={() => setIsLoaded(true)}
            onError={() => setFailedRetryKey(retryKey)}
          />
        </>
      )}
    </View>
  );
}
