import type {ReactNode} from 'react';

import {Box} from '../Box/Box';
import {Button, type ButtonProps} from '../Button/Button';
import {Icon, type IconName} from '../Icon/Icon';
import {Text} from '../Text/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({icon, title, message, action, children}: EmptyStateProps) {
  return (
    <Box
      alignItems="center"
      alignSelf="center"
      width="100%"
      maxWidth={400}
      gap="xs"
      padding="xl"
      marginVertical="xl"
    >
      <Icon name={icon} size={64} color="textFaint" />
      <Text variant="heading" role="heading" textAlign="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecond" textAlign="center">
          {message}
        </Text>
      )}
      <Box alignSelf="stretch" gap="md" marginTop="xs">
        {children}
        {action && <Button variant="outline" {...action} />}
      </Box>
    </Box>
  );
}
