import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {formatDate} from '@i18n/formatDate';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryPost} from '@services/gallery/schemas';
import {AppText} from '../common/AppText';
import {Avatar} from './Avatar';

/** The author, date and whole caption, for the viewer's dark background. */
export function PostDetails({post}: {post: GalleryPost}): ReactElement {
  const {language} = useTheme();
  return (
    <ScrollView alwaysBounceVertical={false} indicatorStyle="white">
      <View className="gap-2.5 p-4">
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
        <AppText color="onOverlay" isUserText selectable>
          {post.caption}
        </AppText>
      </View>
    </ScrollView>
  );
}
