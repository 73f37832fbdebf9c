import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface LeaveConfirmation {
  /** True while a navigation waits for the user's answer. */
  isPending: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Allows the next navigation without a confirmation, as after saving. */
  allowLeaving: () => void;
}

/** Defers any navigation that closes the screen while it `hasUnsavedChanges`. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isPending: pendingAction !== null,
    confirmLeaving: () => {
      setPendingAction(null);
      if (pendingAction !== null) navigation.dispatch(pendingAction);
    },
    cancelLeaving: () => setPendingAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
