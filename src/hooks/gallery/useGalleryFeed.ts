import {QueryClient, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import type {PagingProps} from '@components/gallery/useNextPage';
import type {RefreshProps} from '@components/gallery/useRefreshControl';
import type {GalleryApi, GalleryCaller} from '@services/gallery/GalleryApi';
import {getGalleryFailure, type GalleryFailure} from '@services/gallery/GalleryError';
import {PAGE_SIZE} from '@services/gallery/limits';
import type {GalleryPost} from '@services/gallery/schemas';
import {useGalleryConnection} from './useGalleryConnection';

interface FeedOptions {
  lessonId: string;
  /** A change restarts the feed at its first page. */
  createdPostId?: string;
  isPostExcluded: (post: GalleryPost) => boolean;
}

interface FeedPage {
  posts: GalleryPost[];
  nextCursor: string | undefined;
}

export type GalleryFeed =
  | {status: 'loading'}
  | {status: 'empty'; refresh: RefreshProps}
  | {status: 'failed'; failure: GalleryFailure; retry: () => void}
  | {
      status: 'ready';
      /** The user's own hidden posts, then the public ones. */
      posts: GalleryPost[];
      /** Why `posts` may be out of date. */
      failure: GalleryFailure | null;
      /** Changes whenever an image that failed is worth requesting again. */
      imageRetryKey: string;
      refresh: RefreshProps;
      paging: PagingProps;
    };

const OFFLINE: GalleryFailure = {kind: 'offline'};

export function useGalleryFeed({lessonId, createdPostId, isPostExcluded}: FeedOptions): GalleryFeed {
  const {isAvailable, isOnline, sendRequest} = useGalleryConnection();
  // `query.isRefetching` changes a tick too late: RefreshControl would stop its spinner in between.
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The cache lives as long as the screen, so a later visit never shows a post deleted meanwhile.
  const [queryClient] = useState(() => new QueryClient());
  const query = useInfiniteQuery(
    {
      queryKey: [lessonId, createdPostId],
      queryFn: ({pageParam}) => sendRequest((api, caller) => fetchPage(api, caller, lessonId, pageParam)),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: page => page.nextCursor,
      enabled: isAvailable && isOnline,
      // Loaded posts are not refetched on reconnection, which would shift them while the user reads.
      staleTime: Infinity,
      networkMode: 'always',
      retry: false,
    },
    queryClient,
  );
  const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} = query;
  const posts = useMemo(
    () => data?.pages.flatMap(page => page.posts).filter(post => !isPostExcluded(post)) ?? [],
    [data, isPostExcluded],
  );

  async function refreshPosts(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  const retry = (): void => void refetch();
  const refresh = {isRefreshing, onRefresh: refreshPosts};
  const lastFailure = error && !isFetching ? getGalleryFailure(error) : null;
  // `isOnline` supersedes an earlier request's `offline`.
  const failure = lastFailure?.kind === 'offline' ? null : lastFailure;

  if (!isAvailable) return {status: 'failed', failure: {kind: 'unavailable'}, retry};
  const nextPageFailure = query.isFetchNextPageError ? failure : null;
  const canLoadNextPage = isOnline && hasNextPage && !isFetching && nextPageFailure === null;
  if (posts.length === 0) {
    if (!isOnline) return {status: 'failed', failure: OFFLINE, retry};
    if (failure) return {status: 'failed', failure, retry};
    if (data === undefined) return {status: 'loading'};
    if (!hasNextPage) return {status: 'empty', refresh};
  }
  const refreshFailure = query.isRefetchError ? failure : null;
  return {
    status: 'ready',
    posts,
    failure: isOnline ? refreshFailure : OFFLINE,
    imageRetryKey: `${query.dataUpdatedAt}:${isOnline}`,
    refresh,
    paging: {
      hasNextPage: isOnline && hasNextPage,
      nextPageFailure,
      canLoadNextPage,
      // The grid and the viewer can both call it between renders; the default would restart the request.
      loadNextPage: () => void fetchNextPage({cancelRefetch: false}),
    },
  };
}

async function fetchPage(
  api: GalleryApi,
  caller: GalleryCaller,
  lessonId: string,
  before: string | undefined,
): Promise<FeedPage> {
  const [publicPosts, hiddenPosts] = await Promise.all([
    api.listPosts(caller, lessonId, before),
    before === undefined ? api.listOwnHiddenPosts(caller, lessonId) : [],
  ]);
  // A post whose status changes between the two queries is in both results.
  const hiddenIds = new Set(hiddenPosts.map(post => post.id));
  return {
    posts: [...hiddenPosts, ...publicPosts.filter(post => !hiddenIds.has(post.id))],
    nextCursor: publicPosts.at(PAGE_SIZE - 1)?.createdAt,
  };
}
