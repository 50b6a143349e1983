import {useIgnoreSecondTap} from '@components/common/DoubleTapGuard';
import type {Block} from '@storage/blocksCollection';
import {authorUnblocked, selectBlocks} from '@store/blocksSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';

interface BlockedUsersModel {
  /** Newest first. */
  blocks: Block[];
  unblockAuthor: (authorId: string) => void;
}

export function useBlockedUsers(): BlockedUsersModel {
  const dispatch = useAppDispatch();
  const ignoreSecondTap = useIgnoreSecondTap();
  const blocks = Object.values(useAppSelector(selectBlocks));
  return {
    blocks: blocks.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    unblockAuthor(authorId) {
      // The next row's button moves to the same position.
      ignoreSecondTap();
      dispatch(authorUnblocked(authorId));
    },
  };
}
