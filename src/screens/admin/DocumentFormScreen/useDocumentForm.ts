import {createDocumentSchema, MAX_DOCUMENT_BYTES, type CreateDocumentInput} from '@keelmark/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useRecordWrites} from '@domain/admin/useCases/useRecordWrites';
import {suggestTitle, type StagedFile} from '@domain/files/pickedFiles';
import {useFilePicker} from '@domain/files/useCases/useFilePicker';
import {useStableIds} from '@hooks/useStableIds';
import {useUploadProgress} from '@hooks/useUploadProgress';
import {describeError, UserFacingError} from '@i18n/describeError';
import {findById} from '@utils/lists';

import type {ShipFormProps} from '../forms/RecordLoader';
import {useFormValue, useRecordForm} from '../forms/useRecordForm';

const FORM_SCHEMAS: Record<'pdf' | 'text', z.ZodType<CreateDocumentInput, FieldValues>> = {
  // Text that was typed before switching to a file stays in the form, but is not sent.
  pdf: createDocumentSchema.extend({text: z.unknown().transform(() => undefined)}),
  text: createDocumentSchema.required({text: true}),
};

export function useDocumentForm({
  record,
  status,
  visit,
  ...props
}: ShipFormProps<'document'> & {certificateId: string | undefined}) {
  const {t} = useTranslation();
  const {uploadDocument} = useRecordWrites();
  const pickFile = useFilePicker(['application/pdf'], MAX_DOCUMENT_BYTES);
  const getStableId = useStableIds();
  const upload = useUploadProgress();
  const [format, setFormat] = useState<keyof typeof FORM_SCHEMAS>(record?.text ? 'text' : 'pdf');
  const [file, setFile] = useState<StagedFile>();
  const initialCertificate = findById(status.certificates, props.certificateId);

  function createDocument(input: CreateDocumentInput) {
    const sentFile = format === 'pdf' ? file : undefined;
    if (format === 'pdf' && !sentFile) {
      throw new UserFacingError(t('common.checkFields'));
    }
    // The id belongs to the file, so a retry with another file does not return the first.
    const fields = {...input, id: getStableId(sentFile?.path ?? format)};
    return upload.runUpload(controls =>
      uploadDocument(status.ship.id, {...controls, fields, file: sentFile}),
    );
  }

  const form = useRecordForm<'document', CreateDocumentInput>({
    entity: 'document',
    record,
    schema: FORM_SCHEMAS[format].refine(
      ({kind, certificateId}) =>
        record !== undefined || kind !== 'certificate_copy' || certificateId,
      {path: ['certificateId'], error: t('admin.document.certificateRequired')},
    ),
    defaults: {
      title: initialCertificate?.title ?? null,
      kind: initialCertificate ? 'certificate_copy' : 'narrative_report',
      certificateId: initialCertificate?.id ?? null,
      visitId: visit?.id ?? null,
      text: null,
    },
    create: createDocument,
    hasOtherChanges: file !== undefined,
  });
  const title = useFormValue(form, 'title');
  const certificate = findById(status.certificates, useFormValue(form, 'certificateId'));

  const picking = useMutation({
    async mutationFn() {
      const picked = await pickFile();
      if (picked && picked.type !== 'application/pdf') {
        throw new UserFacingError(t('admin.document.onlyPdf'));
      }
      if (picked) {
        setFile(picked);
        form.fillValues({title: title ?? suggestTitle(picked)});
      }
    },
  });

  const missingFileError =
    form.form.formState.isSubmitted && !file ? t('admin.document.fileRequired') : undefined;

  return {
    form,
    upload,
    file,
    picking,
    fileError: picking.error ? describeError(picking.error) : missingFileError,
    format,
    setFormat,
    text: useFormValue(form, 'text') ?? '',
    isCopy: useFormValue(form, 'kind') === 'certificate_copy',
    isDraft: record?.draft ?? (visit?.published === false || certificate?.draft === true),
    changeKind: (kind: string | null) =>
      kind === 'certificate_copy' ? setFormat('pdf') : form.fillValues({certificateId: null}),
    proposeTitle: (certificateId: string | null) =>
      form.fillValues({
        title: title ?? findById(status.certificates, certificateId)?.title ?? null,
      }),
  };
}
