import {Switch} from 'react-native';

import {lightTheme, useTheme} from '@theme/theme';

import {ListRow, type ListRowProps} from '../ListRow/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({value, onChange, isDisabled, ...row}: SwitchRowProps) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...row}
      accessory={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{true: colors.green, false: colors.textFaint}}
          thumbColor={lightTheme.colors.card}
        />
      }
    />
  );
}
