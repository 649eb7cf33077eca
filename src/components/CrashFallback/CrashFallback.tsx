import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Box} from '../Box/Box';
import {EmptyState} from '../EmptyState/EmptyState';

export function CrashFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Box flex={1} justifyContent="center" backgroundColor="page">
      <EmptyState
        icon="lifebuoy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.action'), variant: 'solid', onPress: resetErrorBoundary}}
      />
    </Box>
  );
}
