import {Image} from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import type {PhotoSource} from '@services/photoPicker/PhotoPicker';
import {mergeClasses} from '@styles/mergeClasses';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Illustration} from '../common/illustrations/Illustration';

const SOURCES = [
  {source: 'camera', Icon: Camera},
  {source: 'library', Icon: Images},
] as const;

interface PhotoFieldProps {
  photoUri: string | undefined;
  isPicking: boolean;
  disabled: boolean;
  onPick: (source: PhotoSource) => void;
}

export function PhotoField({photoUri, isPicking, disabled, onPick}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation('gallery');
  const {colors} = useTheme();
  const previewHeight = Math.max(170, useWindowDimensions().height * 0.3);
  return (
    <View className="gap-3">
      <Card className="items-center justify-center" style={{minHeight: previewHeight}}>
        {photoUri ? (
          <>
            <Image source={photoUri} blurRadius={40} style={[StyleSheet.absoluteFill, {opacity: 0.6}]} />
            <Image
              source={photoUri}
              contentFit="contain"
              accessible
              accessibilityLabel={t('post.preview')}
              style={StyleSheet.absoluteFill}
            />
          </>
        ) : (
          <>
            <Illustration name="photo" size={previewHeight / 2} />
            <AppText weight="semibold" className="mt-2 text-center">
              {t('post.photoPrompt')}
            </AppText>
            <AppText variant="label" color="muted" className="text-center">
              {t('post.photoTip')}
            </AppText>
            {/* A shortcut for touch; screen readers use the tiles below. */}
            <Pressable
              aria-hidden
              disabled={disabled}
              className="absolute inset-0"
              onPress={() => onPick('library')}
            />
          </>
        )}
        {isPicking && (
          <View className="absolute inset-0 items-center justify-center gap-3 bg-surface">
            <ActivityIndicator color={colors.accent} />
            <AppText variant="label" color="muted">
              {t('post.preparing')}
            </AppText>
          </View>
        )}
      </Card>
      <View className="flex-row gap-3">
        {SOURCES.map(({source, Icon}) => (
          <Pressable
            key={source}
            role="button"
            disabled={disabled}
            className={mergeClasses(
              'flex-1 items-center gap-1 rounded-xl bg-tint200 px-2 py-3 active:opacity-70',
              disabled && 'opacity-40',
            )}
            onPress={() => onPick(source)}>
            <Icon size={24} color={colors.onTint} />
            <AppText variant="label" weight="semibold" color="onTint" className="text-center">
              {t(`post.sources.${source}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
