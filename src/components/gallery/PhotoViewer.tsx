import {StatusBar} from 'expo-status-bar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {PHOTO_VIEWER_BACKGROUND} from '@styles/photoViewer';
import {CircleButton} from '../common/CircleButton';
import {PhotoPager, type PhotoPagerProps} from './PhotoPager';
import type {SharedPostProps} from './PostCard';
import {PostDetails} from './PostDetails';

/** The photo's share of the screen's long side. The post's details take the rest. */
const PHOTO_FRACTION = 0.72;

type PhotoViewerProps = Omit<PhotoPagerProps, 'size'> & SharedPostProps;

/** Covers the screen. It is not a native Modal, because the post's menu and toasts must appear above it. */
export function PhotoViewer({
  ownAuthorId,
  onOpenMenu,
  onClose,
  ...pagerProps
}: PhotoViewerProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLandscape = frame.width > frame.height;
  const pageSize = isLandscape
    ? {width: Math.round(frame.width * PHOTO_FRACTION), height: frame.height - insets.top}
    : {width: frame.width, height: frame.height * PHOTO_FRACTION};
  const {post} = pagerProps;

  return (
    <Animated.View
      testID="photo-viewer"
      entering={FadeIn.duration(150)}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        {
          backgroundColor: PHOTO_VIEWER_BACKGROUND,
          flexDirection: isLandscape ? 'row' : 'column',
          paddingTop: insets.top,
        },
      ]}>
      <StatusBar style="light" />
      <View style={pageSize}>
        <PhotoPager key={pageSize.width} size={pageSize} {...pagerProps} />
        <View className="absolute top-3" style={{left: insets.left + 12}}>
          <CircleButton icon={X} tone="overlay" size={44} label={t('common:close')} onPress={onClose} />
        </View>
        <CircleButton
          icon={Ellipsis}
          tone="overlay"
          size={44}
          label={
            post.authorId === ownAuthorId ? t('ownMenuLabel') : t('menuLabel', {nickname: post.nickname})
          }
          className="absolute right-3 top-3"
          onPress={() => onOpenMenu(post)}
        />
      </View>
      <View className="flex-1" style={{paddingBottom: insets.bottom, paddingRight: insets.right}}>
        <PostDetails key={post.id} post={post} />
      </View>
    </Animated.View>
  );
}
