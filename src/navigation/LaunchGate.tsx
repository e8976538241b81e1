// Mounts one of the storage error, the first launch and the app's screens.
import type { ReactElement } from 'react';

import { getSystemLanguage } from '../i18n/format';
import { LanguageContext } from '../i18n/useMessages';
import { CrashBoundary } from '../screens/recovery/CrashBoundary';
import { DamageNotice } from '../screens/recovery/DamageNotice';
import { StorageErrorScreen } from '../screens/recovery/StorageErrorScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { AppNavigator } from './AppNavigator';
import { BackgroundTasks } from './BackgroundTasks';

export function LaunchGate(): ReactElement {
  const storageStatus = useAppSelector(state => state.storageStatus);
  const isOnboarded = useAppSelector(state => state.userData.device.isOnboarded);
  const language = useAppSelector(state => state.userData.settings.uiLang);
  return (
    <LanguageContext value={isOnboarded ? language : getSystemLanguage()}>
      {storageStatus === 'open' ? (
        <>
          <CrashBoundary>
            {isOnboarded ? <AppNavigator /> : <WelcomeScreen />}
            <BackgroundTasks />
          </CrashBoundary>
          <DamageNotice />
        </>
      ) : (
        <StorageErrorScreen status={storageStatus} />
      )}
    </LanguageContext>
  );
}
