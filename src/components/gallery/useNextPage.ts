import {useEffect} from 'react';
import type {GalleryFailure} from '@services/gallery/GalleryError';

export interface PagingProps {
  hasNextPage: boolean;
  nextPageFailure: GalleryFailure | null;
  /** False during any other request, and after a failure. */
  canLoadNextPage: boolean;
  loadNextPage: () => void;
}

/**
 * Loads pages for as long as `isNearEnd` holds. FlatList's `onEndReached` fires once per content length,
 * so paging would stall when it fires during a refresh or when a page adds no row.
 */
export function useNextPage(paging: PagingProps, isNearEnd: boolean): void {
  useEffect(() => {
    if (isNearEnd && paging.canLoadNextPage) paging.loadNextPage();
  }, [isNearEnd, paging]);
}
