import { useState, type ReactNode } from 'react';
import { useAppState } from '../hooks/useAppState';
import { useChangeSettings } from '../hooks/useChangeSettings';
import { useUpkeep } from '../hooks/useUpkeep';
import { Navigator } from './Navigator';
import { WelcomeScreen } from './WelcomeScreen';

/** First run stands outside the navigator, so deleting all data takes every screen with it. */
export function Root(): ReactNode {
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);
  const changeSettings = useChangeSettings();
  const [wasJustWelcomed, setWasJustWelcomed] = useState(false);
  useUpkeep();

  function start(): void {
    setWasJustWelcomed(true);
    changeSettings({ onboardingDone: true });
  }

  return onboardingDone ? (
    <Navigator opensOnAddChild={wasJustWelcomed} />
  ) : (
    <WelcomeScreen onStart={start} />
  );
}
