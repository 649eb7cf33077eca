import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {CrashFallback} from '@components/CrashFallback/CrashFallback';
import {ProfileContext} from '@domain/session/useCases/useProfile';
import {AccountContext} from '@infra/account';
import {NotAuthorisedScreen} from '@screens/auth/NotAuthorisedScreen/NotAuthorisedScreen';
import {setPendingLink, useSessionStore} from '@store/sessionStore';
import {useTheme} from '@theme/theme';

import {SIGNED_IN_LINKS, SIGNED_OUT_LINKS} from './links';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {usePendingLink} from './usePendingLink';

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({...base, colors: {...base.colors, background: colors.page, card: colors.card}}),
    [base, colors],
  );
}

/** The session gate. */
export function Router() {
  const {t} = useTranslation();
  const account = useSessionStore(state => state.account);
  const profile = useSessionStore(state => state.profile);
  const navigationRef = usePendingLink(Boolean(account && profile?.role));

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={account ? SIGNED_IN_LINKS : SIGNED_OUT_LINKS}
      documentTitle={{formatter: () => t('common.appName')}}
    >
      <ErrorBoundary FallbackComponent={CrashFallback} onReset={() => setPendingLink('/fleet')}>
        {account && profile ? (
          <AccountContext key={account.storageId} value={account}>
            <ProfileContext value={profile}>
              <QueryClientProvider client={account.queryClient}>
                {profile.role ? <SignedInNavigator /> : <NotAuthorisedScreen />}
              </QueryClientProvider>
            </ProfileContext>
          </AccountContext>
        ) : (
          <SignedOutNavigator />
        )}
      </ErrorBoundary>
    </NavigationContainer>
  );
}
