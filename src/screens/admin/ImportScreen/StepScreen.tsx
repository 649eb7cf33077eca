import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen, type Submission} from '@components/FormScreen/FormScreen';
import type {imports} from '@i18n/en/imports';
import {LAYOUT} from '@theme/theme';

interface StepScreenProps {
  step: keyof typeof imports.step;
  submitLabel: string;
  submission: Submission;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({step, ...props}: StepScreenProps) {
  const {t} = useTranslation();
  return (
    <FormScreen
      key={step}
      {...props}
      tone="green"
      title={t('imports.title')}
      subtitle={t(`imports.step.${step}`)}
      maxWidth={LAYOUT.contentWidth}
    />
  );
}
