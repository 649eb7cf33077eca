import type {ReactNode} from 'react';

import {LAYOUT, type ColorName} from '@theme/theme';

import {Box, type BoxStyleProps} from '../Box/Box';
import {Text} from '../Text/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({label, hint, error, children}: Partial<FieldProps> & {children: ReactNode}) {
  return (
    <Box gap="xxs">
      {label !== undefined && <Text variant="bodyMedium">{label}</Text>}
      {children}
      {error ? (
        <Text variant="smallMedium" color="red" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="small">{hint}</Text>
      )}
    </Box>
  );
}

/** The outline that every kind of input shares. */
export function getControlFrame({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): BoxStyleProps {
  const idleColor: ColorName = isFocused ? 'blue' : 'hairline';
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'xs',
    minHeight: LAYOUT.controlHeight,
    paddingLeft: 'md',
    paddingRight: 'xxs',
    borderRadius: 'control',
    borderWidth: 1.5,
    borderColor: hasError ? 'red' : idleColor,
    backgroundColor: 'card',
  };
}
