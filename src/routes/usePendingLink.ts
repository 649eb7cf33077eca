import {
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect} from 'react';

import {useDevice} from '@infra/device/deviceContext';
import {setPendingLink, useSessionStore} from '@store/sessionStore';

import {SIGNED_IN_LINKS} from './links';
import type {AllRoutes} from './routeTypes';

/**
 * Holds the target of a link, a notification or an expired session until `canNavigate`, then opens
 * it. Returns the ref for the navigation container.
 */
export function usePendingLink(canNavigate: boolean) {
  const {notifications} = useDevice();
  const navigationRef = useNavigationContainerRef<AllRoutes>();
  const pendingLink = useSessionStore(state => state.pendingLink);

  useEffect(() => notifications.subscribeToTaps(setPendingLink), [notifications]);

  useEffect(
    () =>
      useSessionStore.subscribe((current, previous) => {
        const hasExpired = previous.account && !current.account && current.profile;
        const state = hasExpired && navigationRef.isReady() && navigationRef.getRootState();
        if (state) {
          setPendingLink(getPathFromState(state, SIGNED_IN_LINKS.config));
        }
      }),
    [navigationRef],
  );

  useEffect(() => {
    if (pendingLink === null || !canNavigate) {
      return undefined;
    }
    const openLink = () => {
      setPendingLink(null);
      const state = getStateFromPath(pendingLink, SIGNED_IN_LINKS.config);
      const action = state && getActionFromState(state, SIGNED_IN_LINKS.config);
      if (action) {
        navigationRef.dispatch(action);
      }
    };
    if (!navigationRef.isReady()) {
      return navigationRef.addListener('ready', openLink);
    }
    openLink();
    return undefined;
  }, [pendingLink, canNavigate, navigationRef]);

  return navigationRef;
}
