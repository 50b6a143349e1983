import {StatusBar} from 'expo-status-bar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import {PHOTO_VIEWER_BACKGROUND} from '@styles/photoViewer';
import {AppText} from '../common/AppText';
import {CircleButton} from '../common/CircleButton';
import {Avatar} from './Avatar';
import {PhotoPager, type PhotoPagerProps} from './PhotoPager';
import type {PostHandlers} from './PostCard';

const MARGIN = 12;

type PhotoViewerProps = Omit<PhotoPagerProps, 'size'> & PostHandlers;

/** Covers the screen. It is not a native Modal, because the post's menu and toasts must appear above it. */
export function PhotoViewer({
  ownAuthorId,
  onOpenMenu,
  onClose,
  ...pagerProps
}: PhotoViewerProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const {language} = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sides = {left: insets.left + MARGIN, right: insets.right + MARGIN};
  const {post} = pagerProps;

  return (
    <Animated.View
      testID="photo-viewer"
      entering={FadeIn.duration(150)}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, {backgroundColor: PHOTO_VIEWER_BACKGROUND}]}>
      <StatusBar style="light" />
      <PhotoPager key={frame.width} size={frame} {...pagerProps} />
      <View className="absolute flex-row justify-between" style={{...sides, top: insets.top + MARGIN}}>
        <CircleButton icon={X} tone="overlay" size={44} label={t('common:close')} onPress={onClose} />
        {post.authorId !== ownAuthorId && (
          <CircleButton
            icon={Ellipsis}
            tone="overlay"
            size={44}
            label={t('menuLabel', {nickname: post.nickname})}
            onPress={() => onOpenMenu(post)}
          />
        )}
      </View>
      <View
        className="absolute max-w-md overflow-hidden rounded-2xl bg-overlay"
        style={{...sides, bottom: insets.bottom + MARGIN, maxHeight: frame.height / 3}}>
        <ScrollView key={post.id} alwaysBounceVertical={false}>
          <View className="gap-2.5 p-3.5">
            <View className="flex-row items-center gap-3">
              <Avatar nickname={post.nickname} />
              <View className="flex-1">
                <AppText weight="semibold" color="onOverlay" isUserText>
                  {post.nickname}
                </AppText>
                <AppText variant="caption" color="onOverlay" isUserText className="opacity-80">
                  {formatDate(post.createdAt, language)}
                </AppText>
              </View>
            </View>
            {post.caption ? (
              <AppText color="onOverlay" isUserText selectable>
                {post.caption}
              </AppText>
            ) : null}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
