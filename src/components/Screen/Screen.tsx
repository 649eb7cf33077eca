import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {ResourceState} from '@infra/resourceState';
import {LAYOUT} from '@theme/theme';

import {Box} from '../Box/Box';
import {FloatingButton, type FloatingButtonProps} from '../FloatingButton/FloatingButton';
import type {IconButtonProps} from '../IconButton/IconButton';
import {TopBar, type TopBarProps} from '../TopBar/TopBar';
import {FreshnessStrip} from './FreshnessStrip';
import {ScreenLayoutContext, useBottomInset} from './screenLayout';

const FLOATING_BUTTON_CLEARANCE = 72;

export interface ScreenProps extends TopBarProps {
  /** Adds a refresh button, and a strip when the data is offline, outdated or incomplete. */
  resource?: ResourceState<unknown>;
  maxWidth?: number;
  floatingButton?: FloatingButtonProps;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  resource,
  maxWidth = LAYOUT.contentWidth,
  floatingButton,
  footer,
  children,
  actions = [],
  ...topBar
}: ScreenProps) {
  const {t} = useTranslation();
  const {left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const bottomClearance =
    (footer ? 0 : bottomInset) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const refreshActions: IconButtonProps[] = resource
    ? [
        {
          icon: 'refresh',
          label: t('common.refresh'),
          isBusy: resource.isFetching,
          onPress: () => void resource.refresh(),
        },
      ]
    : [];

  return (
    <Box flex={1} backgroundColor="page" style={{paddingLeft: left, paddingRight: right}}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the footer needs no padding for it.
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.fill}
      >
        <TopBar {...topBar} actions={[...actions, ...refreshActions]} maxWidth={maxWidth} />
        {resource && <FreshnessStrip resource={resource} />}
        <Box flex={1}>
          <ScreenLayoutContext value={{maxWidth, bottomClearance}}>{children}</ScreenLayoutContext>
          {floatingButton && <FloatingButton {...floatingButton} bottomInset={bottomInset} />}
        </Box>
        {Boolean(footer) && (
          <Box
            backgroundColor="card"
            borderTopWidth={1}
            borderColor="hairline"
            style={{paddingBottom: bottomInset}}
          >
            <Box
              width="100%"
              maxWidth={maxWidth}
              alignSelf="center"
              gap="xs"
              paddingHorizontal="lg"
              paddingVertical="sm"
            >
              {footer}
            </Box>
          </Box>
        )}
      </KeyboardAvoidingView>
    </Box>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
