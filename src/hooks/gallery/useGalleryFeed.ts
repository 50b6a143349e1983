import {QueryClient, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useToast} from '@components/common/ToastProvider';
import type {PagingProps} from '@components/gallery/PostGrid';
import {getGalleryFailure, type GalleryFailure} from '@services/gallery/GalleryError';
import {PAGE_SIZE} from '@services/gallery/limits';
import type {GalleryPost} from '@services/gallery/schemas';
import {useGalleryConnection} from './useGalleryConnection';

interface FeedOptions {
  lessonId: string;
  /** A change restarts the feed at its first page. */
  createdPostId?: string;
  isPostHidden: (post: GalleryPost) => boolean;
}

export type GalleryFeed =
  | {status: 'loading' | 'empty'}
  | {status: 'failed'; failure: GalleryFailure; retry: () => void}
  | {status: 'ready'; posts: GalleryPost[]; paging: PagingProps};

export function useGalleryFeed({lessonId, createdPostId, isPostHidden}: FeedOptions): GalleryFeed {
  const {isAvailable, isOnline, sendRequest, describeError} = useGalleryConnection();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The cache lives as long as the screen, so a later visit never shows a post deleted meanwhile.
  const [queryClient] = useState(() => new QueryClient());
  const query = useInfiniteQuery(
    {
      queryKey: [lessonId, createdPostId],
      queryFn: ({pageParam}) => sendRequest((api, caller) => api.listPosts(caller, lessonId, pageParam)),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.at(PAGE_SIZE - 1)?.createdAt,
      enabled: isAvailable && isOnline,
      networkMode: 'always',
      retry: false,
    },
    queryClient,
  );
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} = query;
  const posts = useMemo(
    () => data?.pages.flat().filter(post => !isPostHidden(post)) ?? [],
    [data, isPostHidden],
  );
  const canFetchNextPage = hasNextPage && !isFetching && !query.isFetchNextPageError;

  // A page of hidden posts does not lengthen the list, so the list would not request the next one.
  useEffect(() => {
    if (canFetchNextPage && data?.pages.at(-1)?.every(isPostHidden)) void fetchNextPage();
  }, [data, isPostHidden, canFetchNextPage, fetchNextPage]);

  async function refreshPosts(): Promise<void> {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result.error) showToast(describeError(result.error), 'error');
  }

  const retry = (): void => void refetch();
  if (!isAvailable) return {status: 'failed', failure: {kind: 'unavailable'}, retry};
  if (!isOnline) return {status: 'failed', failure: {kind: 'offline'}, retry};
  if (posts.length === 0) {
    if (error && !isFetching) return {status: 'failed', failure: getGalleryFailure(error), retry};
    return {status: isFetching || hasNextPage ? 'loading' : 'empty'};
  }
  return {
    status: 'ready',
    posts,
    paging: {
      isRefreshing,
      hasNextPage,
      nextPageError: query.isFetchNextPageError && !isFetching ? describeError(error) : null,
      onRefresh: refreshPosts,
      // The list can report its end twice between renders; the default would restart the request.
      onEndReached: () => canFetchNextPage && fetchNextPage({cancelRefetch: false}),
      onRetryNextPage: () => fetchNextPage(),
    },
  };
}
