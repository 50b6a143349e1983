import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {EmptyState} from '@components/common/EmptyState';
import {RowGroup} from '@components/common/RowGroup';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {BlockedUserRow} from '@components/gallery/BlockedUserRow';
import {useBlockedUsers} from '@hooks/gallery/useBlockedUsers';

export function BlockedUsersScreen(): ReactElement {
  const {t} = useTranslation('gallery');
  const {blocks, unblockAuthor} = useBlockedUsers();
  return (
    <Screen title={t('blocked.title')}>
      {blocks.length === 0 ? (
        <EmptyState illustration="yarn" title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />
      ) : (
        <ScrollContent>
          <AppText variant="label" color="muted" className="px-1">
            {t('blocked.hint')}
          </AppText>
          <RowGroup>
            {blocks.map(block => (
              <BlockedUserRow
                key={block.blockedAuthorId}
                block={block}
                onUnblock={() => unblockAuthor(block.blockedAuthorId)}
              />
            ))}
          </RowGroup>
        </ScrollContent>
      )}
    </Screen>
  );
}
