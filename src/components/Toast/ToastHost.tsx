import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {dismissToast, useCurrentToast} from '@store/toastStore';
import {CARD_SHADOW, getTint, LAYOUT} from '@theme/theme';

import {Box} from '../Box/Box';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

const KINDS = {
  success: {tone: 'green', icon: 'check-circle', durationMs: 3000},
  error: {tone: 'red', icon: 'alert-circle', durationMs: 8000},
} as const;

/** Keeps the toast under the top bar, clear of its buttons. */
const TOP_OFFSET = 72;

export function ToastHost() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {tone, icon} = KINDS[toast.kind];
  return (
    <Box
      position="absolute"
      top={insets.top + TOP_OFFSET}
      left={0}
      right={0}
      alignItems="center"
      paddingHorizontal="lg"
      style={styles.passThrough}
    >
      <Row
        role="alert"
        width="100%"
        maxWidth={LAYOUT.formWidth}
        paddingLeft="sm"
        borderRadius="control"
        borderLeftWidth={4}
        borderColor={tone}
        backgroundColor={getTint(tone)}
        style={CARD_SHADOW}
      >
        <Icon name={icon} color={tone} />
        <Text variant="bodyMedium" flex={1} paddingVertical="sm">
          {toast.message}
        </Text>
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color="textSecond"
          onPress={dismissToast}
        />
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({passThrough: {pointerEvents: 'box-none'}});
