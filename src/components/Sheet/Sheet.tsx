import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LAYOUT} from '@theme/theme';

import {Box} from '../Box/Box';
import {IconButton} from '../IconButton/IconButton';
import {Overlay} from '../Overlay/Overlay';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

interface SheetProps {
  title: string;
  /** A share of the window's height. */
  height?: `${number}%`;
  onClose: () => void;
  onClear?: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted, so each opening starts from a fresh instance. */
export function Sheet({title, height = '85%', onClose, onClear, footer, children}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <BottomSheet
        snapPoints={[height]}
        topInset={insets.top}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        handleComponent={null}
        backgroundComponent={null}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <Box
          flex={1}
          width="100%"
          maxWidth={LAYOUT.contentWidth}
          alignSelf="center"
          backgroundColor="card"
          borderTopLeftRadius="hero"
          borderTopRightRadius="hero"
          style={{paddingBottom: insets.bottom}}
        >
          <Row
            gap="xxs"
            padding="xs"
            paddingRight="lg"
            borderBottomWidth={1}
            borderColor="hairline"
          >
            <IconButton icon="close" label={t('common.close')} color="textMain" onPress={onClose} />
            <Text variant="heading" role="heading" flex={1}>
              {title}
            </Text>
            {onClear && (
              <Touchable onPress={onClear} justifyContent="center">
                <Text variant="bodyBold" color="red">
                  {t('common.clear')}
                </Text>
              </Touchable>
            )}
          </Row>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Box gap="sm" padding="lg">
              {children}
            </Box>
          </BottomSheetScrollView>
          {Boolean(footer) && (
            <Box
              paddingHorizontal="lg"
              paddingVertical="sm"
              borderTopWidth={1}
              borderColor="hairline"
            >
              {footer}
            </Box>
          )}
        </Box>
      </BottomSheet>
    </Overlay>
  );
}
