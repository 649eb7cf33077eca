import {useTranslation} from 'react-i18next';
import PickerSelect from 'react-native-picker-select';

import {FONTS, LAYOUT, useTheme} from '@theme/theme';

import {Box} from '../Box/Box';
import {Field, getControlFrame, type FieldProps} from '../Field/Field';
import {Icon} from '../Icon/Icon';

interface SelectOption {
  value: string;
  label: string;
}

interface SelectFieldProps extends FieldProps {
  options: readonly SelectOption[];
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** The system picker, for short lists of options. */
export function SelectField({options, value, onChange, isDisabled, ...field}: SelectFieldProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const inputStyle = {
    minHeight: LAYOUT.controlHeight - 3,
    padding: 0,
    paddingRight: 32,
    borderWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: isDisabled ? colors.textFaint : colors.textMain,
    backgroundColor: colors.card,
  };

  return (
    <Field {...field}>
      <Box {...getControlFrame({hasError: Boolean(field.error)})} paddingRight="sm">
        <Box flex={1}>
          <PickerSelect
            items={[...options]}
            value={value}
            onValueChange={(selected: string) => onChange(selected)}
            placeholder={{}}
            disabled={isDisabled}
            darkTheme={isDark}
            doneText={t('common.done')}
            useNativeAndroidPickerStyle={false}
            fixAndroidTouchableBug
            // Without this, the text input swallows the tap on iOS's New Architecture.
            textInputProps={{pointerEvents: 'none'}}
            pickerProps={{'aria-label': field.label}}
            touchableWrapperProps={{accessibilityRole: 'combobox', accessibilityHint: field.label}}
            style={{inputIOS: inputStyle, inputAndroid: inputStyle, inputWeb: inputStyle}}
          />
        </Box>
        <Box position="absolute" right={10} backgroundColor="card" style={{pointerEvents: 'none'}}>
          <Icon name="chevron-down" size={24} color="textFaint" />
        </Box>
      </Box>
    </Field>
  );
}
