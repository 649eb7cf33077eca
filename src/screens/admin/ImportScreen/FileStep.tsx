import {
  IMPORT_KINDS,
  listTemplateRows,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type ImportKind,
} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Box} from '@components/Box/Box';
import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {Icon, type IconName} from '@components/Icon/Icon';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {UploadProgress} from '@components/ProgressBar/UploadProgress';
import {SectionLabel} from '@components/SectionLabel/SectionLabel';
import {Text} from '@components/Text/Text';
import {Touchable} from '@components/Touchable/Touchable';
import {useCsvSharing} from '@domain/imports/useCases/useCsvSharing';
import type {useImportFilePicker} from '@domain/imports/useCases/useImportFilePicker';
import {describeError} from '@i18n/describeError';

import {ADMIN_SECTIONS} from '../shared/adminSections';
import {StepScreen} from './StepScreen';

const KIND_ICONS: Record<ImportKind, IconName> = {
  ships: 'ferry',
  certificates: ADMIN_SECTIONS.certificates.icon,
  'periodical-surveys': ADMIN_SECTIONS.surveys.icon,
  'continuous-items': ADMIN_SECTIONS.items.icon,
  recommendations: ADMIN_SECTIONS.recommendations.icon,
};

interface FileStepProps {
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  picker: ReturnType<typeof useImportFilePicker>;
}

export function FileStep({kind, onChangeKind, picker}: FileStepProps) {
  const {t} = useTranslation();
  const sharing = useCsvSharing();
  const {mutate, isPending, error} = picker.mutation;
  const templateTitle = t('imports.templateTitle', {kind: t(`imports.kind.${kind}`)});

  return (
    <StepScreen
      step="file"
      submitLabel={t('imports.chooseFile')}
      submission={{
        submit: () => mutate(kind),
        isSubmitting: isPending,
        formError: error ? describeError(error) : undefined,
      }}
      footer={<UploadProgress upload={picker.upload} totalBytes={picker.totalBytes} />}
    >
      <SectionLabel>{t('imports.kindQuestion')}</SectionLabel>
      <Card>
        <Box role="radiogroup" aria-label={t('imports.kindQuestion')} gap="xs">
          <RowGroup>
            {IMPORT_KINDS.map(option => (
              <Touchable
                key={option}
                role="radio"
                aria-checked={option === kind}
                disabled={isPending}
                onPress={() => onChangeKind(option)}
              >
                <ListRow
                  tone="green"
                  icon={KIND_ICONS[option]}
                  title={t(`imports.kind.${option}`)}
                  subtitle={t(`imports.kindHint.${option}`)}
                  accessory={
                    option === kind ? (
                      <Icon name="radiobox-marked" size={24} color="blue" />
                    ) : (
                      <Icon name="radiobox-blank" size={24} color="textFaint" />
                    )
                  }
                />
              </Touchable>
            ))}
          </RowGroup>
        </Box>
      </Card>
      <Text variant="small">
        {t('imports.fileHint', {maxBytes: MAX_IMPORT_BYTES, maxRowCount: MAX_IMPORT_ROW_COUNT})}
      </Text>
      <Button
        variant="outline"
        isCompact
        icon="download"
        label={t('imports.template')}
        isBusy={sharing.isRunning}
        onPress={() => sharing.run(templateTitle, listTemplateRows(kind))}
      />
    </StepScreen>
  );
}
