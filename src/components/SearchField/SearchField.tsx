import {useTranslation} from 'react-i18next';

import {IconButton} from '../IconButton/IconButton';
import {TextField} from '../TextField/TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({label, value, onChange}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearText')}
            color="textFaint"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
