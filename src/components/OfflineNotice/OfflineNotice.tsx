import {useTranslation} from 'react-i18next';

import {requestProbe} from '@store/connectivityStore';

import {Notice} from '../Notice/Notice';

/** Explains a control that is disabled while offline. */
export function OfflineNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="amber"
      icon="cloud-off"
      message={t('common.needsConnection')}
      action={{label: t('common.tryAgain'), onPress: requestProbe}}
    />
  );
}
