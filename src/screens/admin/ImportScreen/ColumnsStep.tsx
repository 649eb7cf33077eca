import {DATE_ORDERS, IMPORT_FIELDS, type DateOrder} from '@keelmark/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Card} from '@components/Card/Card';
import {Field} from '@components/Field/Field';
import {InfoCard} from '@components/InfoCard/InfoCard';
import {ListRow} from '@components/ListRow/ListRow';
import {RowGroup} from '@components/ListRow/RowGroup';
import {Notice} from '@components/Notice/Notice';
import {Row} from '@components/Row/Row';
import {Segments} from '@components/Segments/Segments';
import {SwitchRow} from '@components/SwitchRow/SwitchRow';
import {Text} from '@components/Text/Text';
import type {ImportSource} from '@domain/imports/useCases/useImportFilePicker';
import {formatFileSize, joinFacts} from '@utils/formatting';

import {FieldSourceInput} from './FieldSourceInput';
import {RunProgress} from './RunProgress';
import {StepScreen} from './StepScreen';
import type {ImportStepsState} from './useImportSteps';

interface ColumnsStepProps {
  source: ImportSource;
  state: ImportStepsState;
  onRestart: () => void;
}

export function ColumnsStep({source: {kind, file, layout}, state, onRestart}: ColumnsStepProps) {
  const {t} = useTranslation();
  const {settings, changeSettings, dateOrderQuestion, submission} = state;

  const dateOrderChoice = (
    <Segments<DateOrder | ''>
      options={DATE_ORDERS.map(value => ({value, label: t(`imports.dateOrder.${value}`)}))}
      value={settings.dateOrder ?? ''}
      onChange={dateOrder => changeSettings({dateOrder: dateOrder || undefined})}
    />
  );

  return (
    <StepScreen
      step="columns"
      submitLabel={t('imports.startDryRun')}
      submission={{...submission, submit: state.startDryRun}}
      footer={
        dateOrderQuestion ? (
          <>
            <Notice tone="amber" icon="calendar-question" message={dateOrderQuestion} />
            {dateOrderChoice}
          </>
        ) : (
          <RunProgress run={state.run} />
        )
      }
    >
      <Card>
        <ListRow
          tone="green"
          icon="file-table"
          title={file.name ?? t('attachments.unnamedFile')}
          subtitle={joinFacts(
            t(`imports.kind.${kind}`),
            t('imports.rowCount', {count: layout.rowCount}),
            formatFileSize(file.sizeBytes),
          )}
        />
        <Button
          variant="outline"
          isCompact
          label={t('imports.changeFile')}
          isDisabled={submission.isSubmitting}
          onPress={onRestart}
        />
      </Card>
      <InfoCard icon="tune" title={t('imports.options')}>
        <RowGroup>
          {kind === 'ships' && (
            <SwitchRow
              title={t('imports.grantAccess')}
              subtitle={t('imports.grantAccessHint')}
              value={settings.grantAccess ?? false}
              onChange={grantAccess => changeSettings({grantAccess})}
            />
          )}
          <SwitchRow
            title={t('imports.overwrite')}
            subtitle={t('imports.overwriteHint')}
            value={settings.overwrite ?? false}
            onChange={overwrite => changeSettings({overwrite})}
          />
          {settings.dateOrder && !dateOrderQuestion && (
            <Field label={t('imports.dateOrder.label')}>{dateOrderChoice}</Field>
          )}
        </RowGroup>
      </InfoCard>
      <InfoCard icon="table-column" title={t('imports.columns')}>
        <Text variant="small">{t('imports.columnsHint')}</Text>
        <Row flexWrap="wrap" alignItems="flex-start" justifyContent="space-between" gap="md">
          {IMPORT_FIELDS[kind].map(field => (
            <FieldSourceInput
              key={field.name}
              field={field}
              headings={layout.headings}
              source={state.getSource(field)}
              hasError={state.hasError(field)}
              onChange={source => state.setSource(field, source)}
            />
          ))}
        </Row>
      </InfoCard>
    </StepScreen>
  );
}
