import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {selectUnreadableRecords} from '@store/storageStatusSlice';
import {Dialog} from '../common/Dialog';
import {describeUnreadableRecords} from './describeUnreadableRecords';

/** Appears at the first launch that finds a record unreadable. Settings keeps showing the same text. */
export function UnreadableRecordsDialog(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectUnreadableRecords);
  const reportedKeys = new Set(useAppSelector(state => state.settings.reportedUnreadableKeys));

  function markReported(): void {
    dispatch(settingsChanged({reportedUnreadableKeys: records.map(record => record.key)}));
  }

  return (
    <Dialog
      isVisible={records.some(record => !reportedKeys.has(record.key))}
      title={t('unreadable.title')}
      message={describeUnreadableRecords(records, t)}
      hasUserText
      buttons={[{label: t('ok', {ns: 'common'}), onPress: markReported}]}
      onClose={markReported}
    />
  );
}
