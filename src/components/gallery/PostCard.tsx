import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryPost} from '@services/gallery/schemas';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {PostImage} from './PostImage';

export interface SharedPostProps {
  ownAuthorId: string;
  imageRetryKey: string;
  onViewPost: (post: GalleryPost) => void;
  onOpenMenu: (post: GalleryPost) => void;
}

/** Memoized, because the grid renders again for each row that scrolls past. `useGridLayout` gives its height. */
export const PostCard = memo(function PostCard({
  post,
  ownAuthorId,
  imageRetryKey,
  onViewPost,
  onOpenMenu,
}: SharedPostProps & {post: GalleryPost}): ReactElement {
  const {t} = useTranslation('gallery');
  const {language} = useTheme();
  const {nickname, caption} = post;
  const isOwn = post.authorId === ownAuthorId;
  const isHidden = post.status === 'hidden';
  return (
    <Card className="m-1.5 grow p-0">
      <Pressable
        role="button"
        aria-label={`${isHidden ? t('hidden.title') : t('photoLabel', {nickname})}\n${caption}`}
        className="grow active:opacity-70"
        onPress={() => onViewPost(post)}>
        <View className="aspect-square bg-tint50">
          {isHidden ? (
            <HiddenPhoto />
          ) : (
            <PostImage imageKey={post.imageKey} size="thumbnail" retryKey={imageRetryKey} />
          )}
        </View>
        <View className="grow gap-0.5 px-3 py-2.5">
          <AppText variant="label" weight="semibold" isUserText numberOfLines={1}>
            {nickname}
          </AppText>
          {caption ? (
            <AppText variant="label" isUserText numberOfLines={2}>
              {caption}
            </AppText>
          ) : null}
          <AppText
            variant="caption"
            color="muted"
            isUserText
            numberOfLines={1}
            className="mt-auto pr-7 pt-1.5">
            {formatDate(post.createdAt, language)}
          </AppText>
        </View>
      </Pressable>
      {isOwn && (
        <View className="absolute left-2 top-2 rounded-full bg-primary px-2.5 py-1">
          <AppText variant="caption" weight="semibold" color="onPrimary">
            {t('you')}
          </AppText>
        </View>
      )}
      <IconButton
        icon={Ellipsis}
        iconSize={20}
        color="muted"
        label={isOwn ? t('ownMenuLabel') : t('menuLabel', {nickname})}
        className="absolute bottom-0 right-0 pt-2"
        onPress={() => onOpenMenu(post)}
      />
    </Card>
  );
});

function HiddenPhoto(): ReactElement {
  const {t} = useTranslation('gallery');
  const {colors} = useTheme();
  return (
    <View className="flex-1 items-center justify-center gap-1 px-2 pt-5">
      <EyeOff size={28} color={colors.accent} />
      <AppText variant="label" weight="semibold" className="text-center">
        {t('hidden.label')}
      </AppText>
      <AppText variant="caption" color="muted" className="text-center underline">
        {t('hidden.more')}
      </AppText>
    </View>
  );
}
