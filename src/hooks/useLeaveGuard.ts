import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Intercepts leaving a screen that has unsaved changes. Render `LeaveDialog` with the result. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    discard: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    /** Lets the next navigation through without asking. */
    markSaved: () => {
      isSavedRef.current = true;
    },
  };
}
