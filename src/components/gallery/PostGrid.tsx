import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, FlatList, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';
import type {GalleryPost} from '@services/gallery/schemas';
import {PillButton} from '../common/PillButton';
import {FailureNotice} from './FailureNotice';
import {PostCard, type SharedPostProps} from './PostCard';
import {GRID_PADDING, useGridLayout, type GridLayout} from './useGridLayout';
import {useNextPage, type PagingProps} from './useNextPage';
import {useRefreshControl, type RefreshProps} from './useRefreshControl';

interface PostGridProps extends SharedPostProps {
  posts: GalleryPost[];
  paging: PagingProps;
  refresh: RefreshProps;
}

interface PostListProps extends PostGridProps {
  layout: GridLayout;
  /** The index of a post in the first visible row. */
  anchorIndex: number;
  onAnchorChange: (index: number) => void;
}

/** Keeps the same post at the top when the layout changes. */
export function PostGrid(gridProps: PostGridProps): ReactElement {
  const layout = useGridLayout();
  const [anchorIndex, setAnchorIndex] = useState(0);
  return (
    <PostList
      // FlatList throws when numColumns changes after mounting.
      key={`${layout.columnCount}:${layout.rowHeight}`}
      {...gridProps}
      layout={layout}
      anchorIndex={anchorIndex}
      onAnchorChange={setAnchorIndex}
    />
  );
}

function PostList({
  posts,
  paging,
  refresh,
  layout,
  anchorIndex,
  onAnchorChange,
  ...postProps
}: PostListProps): ReactElement {
  const {columnCount, rowHeight, rowsPerScreen} = layout;
  const rowCount = Math.ceil(posts.length / columnCount);
  const anchorRow = Math.floor(anchorIndex / columnCount);
  // FlatList renders the rows before `initialScrollIndex` only after a scroll event, which a short list never emits.
  const [initialRow] = useState(rowCount > rowsPerScreen ? Math.min(anchorRow, rowCount - 1) : 0);
  const refreshControl = useRefreshControl(refresh);
  useNextPage(paging, anchorRow + 2 * rowsPerScreen >= rowCount);

  return (
    <FlatList
      testID="post-grid"
      data={posts}
      numColumns={columnCount}
      initialScrollIndex={initialRow}
      initialNumToRender={rowsPerScreen}
      windowSize={7}
      keyExtractor={post => post.id}
      getItemLayout={(_data, index) => ({index, length: rowHeight, offset: GRID_PADDING + index * rowHeight})}
      renderItem={({item}) => (
        <View style={{width: `${100 / columnCount}%`, height: rowHeight}}>
          <PostCard post={item} {...postProps} />
        </View>
      )}
      contentContainerStyle={{padding: GRID_PADDING}}
      refreshControl={refreshControl}
      onScroll={({nativeEvent}) => {
        const row = Math.max(0, Math.round(nativeEvent.contentOffset.y / rowHeight));
        if (row !== anchorRow) onAnchorChange(row * columnCount);
      }}
      ListFooterComponent={paging.hasNextPage ? <NextPageStatus {...paging} /> : null}
    />
  );
}

function NextPageStatus({nextPageFailure, loadNextPage}: PagingProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="items-center gap-3 p-5">
      {nextPageFailure === null ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      ) : (
        <>
          <FailureNotice failure={nextPageFailure} />
          <PillButton label={t('retry')} tone="secondary" onPress={loadNextPage} />
        </>
      )}
    </View>
  );
}
