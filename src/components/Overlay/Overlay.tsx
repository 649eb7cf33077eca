import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {Box} from '../Box/Box';

interface OverlayProps {
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed modal layer that is open while mounted. */
export function Overlay({label, onClose, children}: OverlayProps) {
  // A link or notification can open another screen, which a modal would otherwise cover.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <Box flex={1} backgroundColor="scrim">
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Box flex={1}>{children}</Box>
          </KeyboardAvoidingView>
        </Box>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
