import {useTranslation} from 'react-i18next';

import {useIsOffline} from '@store/connectivityStore';
import {LAYOUT} from '@theme/theme';

import {Button} from '../Button/Button';
import {Notice} from '../Notice/Notice';
import {OfflineNotice} from '../OfflineNotice/OfflineNotice';
import {Screen, type ScreenProps} from '../Screen/Screen';
import {ScrollContent} from '../ScrollContent/ScrollContent';

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  formError: string | undefined;
  /** The fields in error may be scrolled out of view, so the footer mentions them. */
  hasFieldErrors?: boolean;
}

interface FormScreenProps extends ScreenProps {
  submitLabel: string;
  submission: Submission;
}

/** Scrolling fields above a pinned submit button, which is disabled while offline. */
export function FormScreen({
  submitLabel,
  submission,
  footer,
  children,
  ...screenProps
}: FormScreenProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {submit, isSubmitting, hasFieldErrors} = submission;
  const formError = hasFieldErrors ? t('common.checkFields') : submission.formError;
  return (
    <Screen
      maxWidth={LAYOUT.formWidth}
      {...screenProps}
      footer={
        <>
          {isOffline && <OfflineNotice />}
          {!isOffline && formError !== undefined && <Notice tone="red" message={formError} />}
          {footer}
          <Button
            label={submitLabel}
            isBusy={isSubmitting}
            isDisabled={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
