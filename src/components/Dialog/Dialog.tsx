import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {Box} from '../Box/Box';
import {Button, type ButtonProps} from '../Button/Button';
import {Card} from '../Card/Card';
import type {IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Overlay} from '../Overlay/Overlay';
import {Text} from '../Text/Text';

interface DialogProps {
  icon: IconName;
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A centred question that is open while mounted. */
export function Dialog({
  icon,
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.centred} keyboardShouldPersistTaps="handled">
        <Card width="100%" maxWidth={400} padding="xl" borderRadius="dialog">
          <Box alignItems="center" gap="sm" marginBottom="xs">
            <IconTile
              icon={icon}
              tone={confirm.variant === 'danger' ? 'red' : 'blue'}
              size={80}
              radius="dialog"
            />
            <Text variant="heading" role="heading" textAlign="center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="textSecond" textAlign="center" maxWidth="100%">
                {message}
              </Text>
            )}
          </Box>
          {children}
          <Button {...confirm} />
          <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 56,
  },
});
