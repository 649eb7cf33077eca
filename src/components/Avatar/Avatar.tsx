import {Box} from '../Box/Box';
import {Text} from '../Text/Text';

function getInitials(name: string): string {
  const words = name.split(/[\s.@&_-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({name, size = 44}: {name: string; size?: number}) {
  return (
    <Box
      aria-hidden
      minWidth={size}
      minHeight={size}
      marginRight="sm"
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      backgroundColor="blueTint"
    >
      <Text variant="strong" color="blue">
        {getInitials(name)}
      </Text>
    </Box>
  );
}
