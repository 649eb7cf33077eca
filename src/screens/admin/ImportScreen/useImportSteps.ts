import {
  COMPANY_KINDS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportOptions,
  type ImportResult,
} from '@keelmark/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode, RequestError} from '@api/requestError';
import type {ImportSource} from '@domain/imports/useCases/useImportFilePicker';
import {useImportRun} from '@domain/imports/useCases/useImportRun';
import {useLeaveGuard} from '@hooks/useLeaveGuard';
import {describeError} from '@i18n/describeError';

/** Where a field's values come from. With neither property, the field is not imported. */
export interface FieldSource {
  heading?: string;
  fixedValue?: string;
}

type Settings = Pick<ImportOptions, 'dateOrder' | 'grantAccess' | 'overwrite'>;

/** A result with the options that gave it, so that applying repeats exactly the dry run shown. */
interface Outcome {
  options: ImportOptions;
  result: ImportResult;
}

/** True when the import adds ships with owners or managers, and gives those companies no access. */
export function leavesCompaniesWithoutAccess({options, result}: Outcome): boolean {
  const sources = {...result.columns, ...options.fixed};
  const namesCompanies = COMPANY_KINDS.some(kind => `${kind}CompanyName` in sources);
  return namesCompanies && result.created > 0 && !options.grantAccess;
}

export type ImportStepsState = ReturnType<typeof useImportSteps>;

export function useImportSteps({kind, file, layout}: ImportSource) {
  const {t} = useTranslation();
  const run = useImportRun(file);
  const {mutate, reset, isPending, error, variables} = run.mutation;
  const [chosenSources, setChosenSources] = useState<Record<string, FieldSource>>({});
  const [settings, setSettings] = useState<Settings>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const leaveGuard = useLeaveGuard(outcome?.options.dryRun !== false);
  const fields = IMPORT_FIELDS[kind];

  function getSource({name}: ImportField): FieldSource {
    return chosenSources[name] ?? {heading: layout.columns[name]};
  }

  function isIncomplete(field: ImportField): boolean {
    const {heading, fixedValue} = getSource(field);
    return fixedValue === undefined ? Boolean(field.isRequired) && !heading : !fixedValue.trim();
  }

  function runImport(options: ImportOptions): void {
    mutate(options, {onSuccess: result => setOutcome({options, result})});
  }

  function startDryRun(changedSettings?: Settings): void {
    const nextSettings = {...settings, ...changedSettings};
    setSettings(nextSettings);
    setIsSubmitted(true);
    if (isPending || fields.some(isIncomplete)) {
      return;
    }
    const mapping: ImportOptions['mapping'] = {};
    const fixed: ImportOptions['fixed'] = {};
    for (const field of fields) {
      const {heading = null, fixedValue} = getSource(field);
      mapping[field.name] = heading;
      if (fixedValue !== undefined) {
        fixed[field.name] = fixedValue;
      }
    }
    runImport({kind, mapping, fixed, dryRun: true, ...nextSettings});
  }

  const dateOrderQuestion = error instanceof RequestError ? error.fields.dateOrder : undefined;
  const isReplyLost = hasErrorCode(error, 'offline') && !variables?.dryRun;
  const failure = isReplyLost ? t('imports.replyLost') : describeError(error);

  return {
    run,
    outcome,
    leaveGuard,
    settings,
    dateOrderQuestion,
    getSource,
    startDryRun,
    submission: {
      isSubmitting: isPending,
      formError: error && !dateOrderQuestion ? failure : undefined,
      hasFieldErrors: isSubmitted && fields.some(isIncomplete),
    },
    hasError: (field: ImportField) => isSubmitted && isIncomplete(field),
    setSource: ({name}: ImportField, source: FieldSource) =>
      setChosenSources(sources => ({...sources, [name]: source})),
    changeSettings: (changes: Settings) => setSettings(current => ({...current, ...changes})),
    applyDryRun: ({options}: Outcome) => runImport({...options, dryRun: false}),
    returnToColumns: () => {
      reset();
      setOutcome(undefined);
    },
  };
}
