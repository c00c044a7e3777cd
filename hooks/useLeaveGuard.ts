import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppStore } from './useAppState';

type LeaveGuard = {
  /** Leaves without asking, as after a save. */
  leave: () => void;
  isLeaving: boolean;
  /** True while the caregiver should be asked about their unsaved changes. */
  isAsking: boolean;
  discard: () => void;
  stay: () => void;
};

/** Keeps what was typed from being lost to the back button, or to a restart in a new time zone. */
export function useLeaveGuard(isDirty: boolean, onLeave: () => void): LeaveGuard {
  const navigation = useNavigation();
  const store = useAppStore();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, ({ data }) => setHeldBack(data.action));

  // The guard would stop the app's own step back too, so that waits for the render that lifts it.
  const leaveNow = useEffectEvent(onLeave);
  useEffect(() => {
    if (isLeaving) leaveNow();
  }, [isLeaving]);

  useEffect(() => {
    store.setState(({ openForms }) => ({ openForms: openForms + 1 }));
    return () => store.setState(({ openForms }) => ({ openForms: openForms - 1 }));
  }, [store]);

  return {
    leave: () => setIsLeaving(true),
    isLeaving,
    isAsking: heldBack !== null,
    discard: () => {
      setHeldBack(null);
      if (heldBack) navigation.dispatch(heldBack);
    },
    stay: () => setHeldBack(null),
  };
}
