import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the app returns to the foreground. */
export function useForeground(action: () => void): void {
  const onForeground = useEffectEvent(action);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
