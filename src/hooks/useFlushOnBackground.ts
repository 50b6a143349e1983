import {useEffect} from 'react';
import {AppState} from 'react-native';
import {flushWrites} from '@store/persistenceActions';
import type {AppStore} from '@store/store';

/** Saves deferred changes when AppState leaves `active`, after which the OS may end the process. */
export function useFlushOnBackground(store: AppStore): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') store.dispatch(flushWrites());
    });
    return () => subscription.remove();
  }, [store]);
}
