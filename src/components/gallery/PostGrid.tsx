import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, RefreshControl, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryPost} from '@services/gallery/schemas';
import {AppText} from '../common/AppText';
import {PillButton} from '../common/PillButton';
import {useColumnCount} from '@components/common/useColumnCount';
import {PostCard, type PostHandlers} from './PostCard';

export interface PagingProps {
  isRefreshing: boolean;
  hasNextPage: boolean;
  nextPageError: string | null;
  onRefresh: () => void;
  onEndReached: () => void;
  onRetryNextPage: () => void;
}

interface PostGridProps extends PostHandlers {
  posts: GalleryPost[];
  paging: PagingProps;
}

export function PostGrid({posts, paging, ...handlers}: PostGridProps): ReactElement {
  const {colors} = useTheme();
  const columnCount = useColumnCount();
  return (
    <FlatList
      // FlatList throws when numColumns changes after mounting.
      key={columnCount}
      testID="post-grid"
      data={posts}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={7}
      keyExtractor={post => post.id}
      renderItem={({item}) => (
        <View style={{width: `${100 / columnCount}%`}}>
          <PostCard post={item} {...handlers} />
        </View>
      )}
      contentContainerStyle={{padding: 10}}

      refreshControl={
        <RefreshControl
          refreshing={paging.isRefreshing}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
          onRefresh={paging.onRefresh}
        />
      }
      onEndReached={paging.onEndReached}
      onEndReachedThreshold={1}
      ListFooterComponent={paging.hasNextPage ? <NextPageStatus {...paging} /> : null}
    />
  );
}

function NextPageStatus({nextPageError, onRetryNextPage}: PagingProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="items-center gap-3 p-5">
      {nextPageError === null ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      ) : (
        <>
          <AppText role="alert" color="muted" className="text-center">
            {nextPageError}
          </AppText>
          <PillButton label={t('retry')} tone="secondary" onPress={onRetryNextPage} />
        </>
      )}
    </View>
  );
}
