import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {ChosenFile} from '@components/ChosenFile/ChosenFile';
import {Notice} from '@components/Notice/Notice';
import {ResourceView} from '@components/Resource/ResourceView';
import {Text} from '@components/Text/Text';
import {describeError} from '@i18n/describeError';
import type {RouteProps} from '@routes/routeTypes';

import {ShipScreen} from '../shared/ShipScreen';
import {useVerifyCopyScreen} from './useVerifyCopyScreen';
import {Verdict} from './Verdict';

export function VerifyCopyScreen({route}: RouteProps<'VerifyCopy'>) {
  const {t} = useTranslation();
  const {shipId} = route.params;
  const {resource, file, match, checkFile, isChecking, error} = useVerifyCopyScreen(shipId);
  return (
    <ShipScreen shipId={shipId} title={t('planning.verify.title')} resource={resource}>
      <ResourceView resource={resource}>
        {() => (
          <>
            <Text color="textSecond">{t('planning.verify.intro')}</Text>
            <Button
              icon="folder-open"
              label={t(file ? 'planning.verify.chooseAnother' : 'planning.verify.choose')}
              isBusy={isChecking}
              onPress={checkFile}
            />
            {error && <Notice tone="red" message={describeError(error)} />}
            {file && <ChosenFile file={file} />}
            {file && resource.failure !== null && (
              <Notice tone="amber" icon="cloud-off" message={t('planning.verify.unconfirmed')} />
            )}
            {file && resource.failure === null && resource.isFetching && (
              <Notice tone="amber" icon="refresh" message={t('planning.verify.confirming')} />
            )}
            {file && <Verdict shipId={shipId} match={match} />}
          </>
        )}
      </ResourceView>
    </ShipScreen>
  );
}
