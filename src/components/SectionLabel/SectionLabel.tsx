import {Text} from '../Text/Text';

export function SectionLabel({children}: {children: string}) {
  return (
    <Text variant="overline" role="heading" marginTop="xs">
      {children}
    </Text>
  );
}
