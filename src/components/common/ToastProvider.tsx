import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useRequiredContext} from '@providers/useRequiredContext';
import {useIgnoreSecondTap} from './DoubleTapGuard';
import {ActionToast, Toast, type ToastAction, type ToastProps} from './Toast';

const DURATIONS_MS = {success: 3000, error: 6000, withAction: 8000};

type ShowToast = (message: string, tone?: ToastProps['tone'], action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const ignoreSecondTap = useIgnoreSecondTap();
  const [toast, setToast] = useState<(ToastProps & {action?: ToastAction}) | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success', action) => {
      if (action) ignoreSecondTap();
      setToast({message, tone, action});
    },
    [ignoreSecondTap],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.action ? 'withAction' : toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    ignoreSecondTap();
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast &&
        (toast.action ? (
          <ActionToast {...toast} action={{label: toast.action.label, onPress: runAction}} />
        ) : (
          <Toast {...toast} />
        ))}
    </ToastContext.Provider>
  );
}
