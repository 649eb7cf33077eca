import {useTranslation} from 'react-i18next';

import {ChosenFile} from '@components/ChosenFile/ChosenFile';
import {LeaveDialog} from '@components/Dialog/LeaveDialog';
import {Field} from '@components/Field/Field';
import {FormScreen} from '@components/FormScreen/FormScreen';
import {Icon} from '@components/Icon/Icon';
import {UploadProgress} from '@components/ProgressBar/UploadProgress';
import {Row} from '@components/Row/Row';
import {Spinner} from '@components/Spinner/Spinner';
import {Text} from '@components/Text/Text';
import {Touchable} from '@components/Touchable/Touchable';
import type {RouteProps} from '@routes/routeTypes';

import {AttachmentFields} from '../shared/AttachmentFields';
import {useAddAttachmentScreen} from './useAddAttachmentScreen';

const SOURCES = [
  {source: 'files', icon: 'folder-open'},
  {source: 'photos', icon: 'image-multiple'},
  {source: 'camera', icon: 'camera'},
] as const;

export function AddAttachmentScreen({route}: RouteProps<'AddAttachment'>) {
  const {t} = useTranslation();
  const {shipName, form, guard, upload, file, fileError, picking} = useAddAttachmentScreen(
    route.params.shipId,
  );

  return (
    <FormScreen
      title={t('attachments.add')}
      subtitle={shipName}
      submitLabel={t('attachments.upload')}
      submission={form}
      footer={<UploadProgress upload={upload} totalBytes={file?.sizeBytes} />}
    >
      <Field label={t('attachments.file')} hint={t('attachments.fileHint')} error={fileError}>
        <Row gap="sm" alignItems="stretch">
          {SOURCES.map(({source, icon}) => (
            <Touchable
              key={source}
              disabled={picking.isPending || form.isSubmitting}
              onPress={() => picking.mutate(source)}
              flex={1}
              alignItems="center"
              gap="xxs"
              paddingVertical="sm"
              borderRadius="control"
              borderWidth={1.5}
              borderStyle="dashed"
              borderColor="blue"
              backgroundColor="blueTint"
            >
              {picking.isPending && picking.variables === source ? (
                <Spinner />
              ) : (
                <Icon name={icon} size={24} color="blue" />
              )}
              <Text variant="bodyMedium" color="blue">
                {t(`attachments.sources.${source}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Field>
      {file && <ChosenFile file={file} />}
      <AttachmentFields control={form.control} />
      <LeaveDialog guard={guard} />
    </FormScreen>
  );
}
