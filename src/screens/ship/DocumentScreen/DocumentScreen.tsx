import {useTranslation} from 'react-i18next';

import {Notice} from '@components/Notice/Notice';
import type {RouteProps} from '@routes/routeTypes';

import {RemoteFileViewer} from '../FileViewer/RemoteFileViewer';
import {useDocumentScreen} from './useDocumentScreen';

export function DocumentScreen({route}: RouteProps<'Document'>) {
  const {t} = useTranslation();
  const {shipId, documentId} = route.params;
  const {resource, validity = 'valid'} = useDocumentScreen(shipId, documentId);
  return (
    <RemoteFileViewer
      resource={resource}
      notices={
        <>
          {resource.data?.draft && (
            <Notice isStrip tone="amber" icon="pencil" message={t('enums.state.draft')} />
          )}
          {resource.data?.superseded && (
            <Notice isStrip tone="amber" message={t('files.supersededCopy')} />
          )}
          {validity !== 'valid' && (
            <Notice
              isStrip
              tone="red"
              icon="certificate"
              message={t(`files.validity.${validity}`)}
            />
          )}
        </>
      }
    />
  );
}
