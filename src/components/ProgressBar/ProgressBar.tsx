import {Box} from '../Box/Box';

export function ProgressBar({fraction, label}: {fraction: number; label: string}) {
  const percent = Math.min(100, Math.round(fraction * 100));
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessible
      height={8}
      borderRadius="round"
      backgroundColor="hairline"
      overflow="hidden"
    >
      <Box width={`${percent}%`} flex={1} backgroundColor="blue" />
    </Box>
  );
}
