import {useTranslation} from 'react-i18next';

import {Avatar} from '@components/Avatar/Avatar';
import {Screen} from '@components/Screen/Screen';
import {useFleet} from '@domain/fleet/useCases/useFleet';
import {useProfile} from '@domain/session/useCases/useProfile';
import {describeOrganisation, describeRole} from '@i18n/describeProfile';

import {FleetList} from './FleetList';

export function FleetScreen() {
  const {t} = useTranslation();
  const profile = useProfile();
  const organisation = describeOrganisation(profile) ?? describeRole(profile);

  return (
    <Screen
      isRoot
      title={t('fleet.title')}
      subtitle={organisation}
      leading={<Avatar name={organisation} />}
      resource={useFleet()}
    >
      <FleetList />
    </Screen>
  );
}
