import {DOCUMENT_KINDS} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {ChosenFile} from '@components/ChosenFile/ChosenFile';
import {Field} from '@components/Field/Field';
import {UploadProgress} from '@components/ProgressBar/UploadProgress';
import {Segments} from '@components/Segments/Segments';
import type {RouteProps} from '@routes/routeTypes';

import {CertificateInput} from '../forms/choiceInputs';
import {OptionInput, StringInput} from '../forms/inputs';
import {VisibilityNotice} from '../forms/notices';
import {RecordFormScreen} from '../forms/RecordFormScreen';
import {ShipRecordLoader, type ShipFormProps} from '../forms/RecordLoader';
import {MarkdownEditor} from './MarkdownEditor';
import {useDocumentForm} from './useDocumentForm';

const FORMATS = ['pdf', 'text'] as const;

function DocumentForm(props: ShipFormProps<'document'> & {certificateId: string | undefined}) {
  const {t} = useTranslation();
  const {ship, certificates} = props.status;
  const navigation = useNavigation();
  const {record} = props;
  const isNew = record === undefined;
  const {form, upload, file, picking, format, isCopy, ...document} = useDocumentForm(props);
  // The certificate of a stored document is fixed, and with it whether the document is a copy.
  const kinds = DOCUMENT_KINDS.filter(kind => isNew || (kind === 'certificate_copy') === isCopy);

  return (
    <RecordFormScreen
      form={form}
      subtitle={ship.name}
      footer={<UploadProgress upload={upload} totalBytes={file?.sizeBytes} />}
    >
      <VisibilityNotice isDraft={document.isDraft} />
      {record && (
        <Button
          variant="outline"
          isCompact
          icon="file-eye"
          label={t('admin.document.open')}
          onPress={() => navigation.navigate('Document', {shipId: ship.id, documentId: record.id})}
        />
      )}
      <OptionInput name="kind" values={kinds} onChanged={isNew ? document.changeKind : undefined} />
      {isCopy && (
        <CertificateInput
          name="certificateId"
          certificates={certificates}
          isDisabled={!isNew}
          onChanged={document.proposeTitle}
        />
      )}
      <StringInput name="title" />
      {isNew && !isCopy && (
        <Segments
          options={FORMATS.map(value => ({value, label: t(`admin.document.${value}`)}))}
          value={format}
          onChange={document.setFormat}
        />
      )}
      {format === 'text' && <MarkdownEditor text={document.text} />}
      {format === 'pdf' && isNew && (
        <Field hint={t('admin.document.fileHint')} error={document.fileError}>
          <Button
            variant="outline"
            icon="folder-open"
            label={t('admin.document.chooseFile')}
            isBusy={picking.isPending}
            onPress={picking.mutate}
          />
        </Field>
      )}
      {format === 'pdf' && file && <ChosenFile file={file} />}
    </RecordFormScreen>
  );
}

export function DocumentFormScreen({route}: RouteProps<'DocumentForm'>) {
  return (
    <ShipRecordLoader {...route.params} entity="document">
      {props => <DocumentForm {...props} certificateId={route.params.certificateId} />}
    </ShipRecordLoader>
  );
}
