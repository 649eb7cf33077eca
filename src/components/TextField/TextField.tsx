import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {FONTS, useTheme} from '@theme/theme';

import {Box} from '../Box/Box';
import {Field, getControlFrame, type FieldProps} from '../Field/Field';
import {Icon, type IconName} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  accessory?: ReactNode;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  icon,
  accessory,
  isLabelHidden,
  secureTextEntry,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <Box {...getControlFrame({hasError: Boolean(error), isFocused})}>
        {icon && <Icon name={icon} color={isFocused ? 'blue' : 'textFaint'} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textFaint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          // An iOS number pad has no key that closes it unless a return key is named.
          enterKeyHint={inputProps.inputMode === 'numeric' ? 'done' : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.textMain}]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            color="textFaint"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 8,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});
