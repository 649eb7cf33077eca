import {ScrollView, type ScrollViewProps} from 'react-native';

import {useTheme} from '@theme/theme';

import {useContentPadding} from '../Screen/screenLayout';

/** A screen's scrolling column of cards or fields. */
export function ScrollContent(props: Pick<ScrollViewProps, 'children' | 'refreshControl'>) {
  const padding = useContentPadding();
  const {spacing} = useTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, {gap: spacing.md}]}
      {...props}
    />
  );
}
