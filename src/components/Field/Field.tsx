import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@hooks/useAnnouncement';
import {LAYOUT, type ColorName} from '@theme/theme';
import {joinFacts} from '@utils/formatting';

import {Box, type BoxStyleProps} from '../Box/Box';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: Partial<FieldProps> & {children: ReactNode}) {
  const {t} = useTranslation();
  useAnnouncement(error && joinFacts(label, error));
  return (
    <Box gap="xxs">
      {label !== undefined && (
        <Row>
          <Text variant="bodyMedium" flex={1}>
            {label}
          </Text>
          {isOptional && <Text variant="small">{t('common.optional')}</Text>}
        </Row>
      )}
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
