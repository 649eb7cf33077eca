import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/Button/Button';
import {Dialog} from '@components/Dialog/Dialog';
import {Notice} from '@components/Notice/Notice';
import type {ImportSource} from '@domain/imports/useCases/useImportFilePicker';

import {ColumnsStep} from './ColumnsStep';
import {ImportSummary} from './ImportSummary';
import {RunProgress} from './RunProgress';
import {StepScreen} from './StepScreen';
import {leavesCompaniesWithoutAccess, useImportSteps} from './useImportSteps';

/** The steps after a file is chosen. */
export function ImportSteps({source, onRestart}: {source: ImportSource; onRestart: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const state = useImportSteps(source);
  const {outcome, submission, leaveGuard, run} = state;

  if (outcome && !outcome.options.dryRun) {
    return (
      <StepScreen
        step="result"
        submitLabel={t('common.done')}
        submission={{...submission, submit: () => navigation.goBack()}}
      >
        <Notice tone="green" message={t('imports.applied')} />
        <ImportSummary result={outcome.result}>
          <Button
            variant="outline"
            isCompact
            label={t('imports.importAnother')}
            onPress={onRestart}
          />
        </ImportSummary>
      </StepScreen>
    );
  }

  const isApplying = submission.isSubmitting && !run.mutation.variables?.dryRun;
  return (
    <>
      {outcome ? (
        <StepScreen
          step="review"
          submitLabel={t('imports.apply', {
            count: outcome.result.created + outcome.result.updated + outcome.result.granted,
          })}
          submission={{...submission, submit: () => state.applyDryRun(outcome)}}
          footer={<RunProgress run={run} />}
        >
          <Notice tone="blue" message={t('imports.dryRunNotice')} />
          <ImportSummary
            result={outcome.result}
            onOverwrite={() => state.startDryRun({overwrite: true})}
          >
            {leavesCompaniesWithoutAccess(outcome) && (
              <Notice
                tone="amber"
                icon="key"
                message={t('imports.noAccess')}
                action={{
                  label: t('admin.users.giveAccess'),
                  onPress: () => state.startDryRun({grantAccess: true}),
                }}
              />
            )}
            <Button
              variant="outline"
              isCompact
              label={t('imports.changeColumns')}
              isDisabled={submission.isSubmitting}
              onPress={state.returnToColumns}
            />
          </ImportSummary>
        </StepScreen>
      ) : (
        <ColumnsStep source={source} state={state} onRestart={onRestart} />
      )}
      {leaveGuard.isAsking && (
        <Dialog
          icon="database-alert"
          title={t('imports.leave.title')}
          message={t(isApplying ? 'imports.leave.running' : 'imports.leave.unsaved')}
          confirm={{
            variant: 'danger',
            label: t('imports.leave.confirm'),
            onPress: leaveGuard.discard,
          }}
          cancelLabel={t('imports.leave.cancel')}
          onCancel={leaveGuard.stay}
        />
      )}
    </>
  );
}
