import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {useGalleryConnection} from './useGalleryConnection';

const RETRY_DELAY_MS = 30_000;

/** Sends each stored withdrawal until the gallery confirms it. Mount it once, for the app's lifetime. */
export function useWithdrawalSender(): void {
  const dispatch = useAppDispatch();
  const {isOnline, sendRequest} = useGalleryConnection();
  const withdrawals = useAppSelector(state => state.settings.pendingWithdrawals);

  useEffect(() => {
    if (withdrawals.length === 0 || !isOnline) return;
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendFirstWithdrawal(): Promise<void> {
      try {
        await sendRequest((api, caller) => api.withdrawDraft(caller, withdrawals[0]));
        if (isCurrent) dispatch(settingsChanged({pendingWithdrawals: withdrawals.slice(1)}));
      } catch {
        if (isCurrent) retryTimer = setTimeout(sendFirstWithdrawal, RETRY_DELAY_MS);
      }
    }

    void sendFirstWithdrawal();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [withdrawals, isOnline, sendRequest, dispatch]);
}
