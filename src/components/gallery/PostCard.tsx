import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryPost} from '@services/gallery/schemas';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {PostImage} from './PostImage';

export interface PostHandlers {
  /** This author's posts have no menu. */
  ownAuthorId: string;
  onViewPost: (post: GalleryPost) => void;
  onOpenMenu: (post: GalleryPost) => void;
}

export function PostCard({
  post,
  ownAuthorId,
  onViewPost,
  onOpenMenu,
}: PostHandlers & {post: GalleryPost}): ReactElement {
  const {t} = useTranslation('gallery');
  const {language} = useTheme();
  const {nickname, caption} = post;
  return (
    <Card className="m-1.5 grow p-0">
      <Pressable
        role="button"
        aria-label={`${t('photoLabel', {nickname})}\n${caption}`}
        className="grow active:opacity-70"
        onPress={() => onViewPost(post)}>
        <View className="aspect-square bg-tint50">
          <PostImage imageKey={post.imageKey} size="thumbnail" />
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
      {post.authorId === ownAuthorId ? (
        <View className="absolute left-2 top-2 rounded-full bg-primary px-2.5 py-1">
          <AppText variant="caption" weight="semibold" color="onPrimary">
            {t('you')}
          </AppText>
        </View>
      ) : (
        <IconButton
          icon={Ellipsis}
          iconSize={20}
          color="muted"
          label={t('menuLabel', {nickname})}
          className="absolute bottom-0 right-0 pt-2"
          onPress={() => onOpenMenu(post)}
        />
      )}
    </Card>
  );
}
