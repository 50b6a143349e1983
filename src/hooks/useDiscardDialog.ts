import {useNavigation, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';

export interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** `confirmAction` shows the dialog, and dispatches the prevented `action` if the user confirms. */
export function useDiscardDialog(): {
  discardDialog: DiscardDialogProps;
  confirmAction: (action: NavigationAction) => void;
} {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  return {
    confirmAction: setPendingAction,
    discardDialog: {
      isVisible: pendingAction !== null,
      onConfirm() {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      },
      onCancel: () => setPendingAction(null),
    },
  };
}
