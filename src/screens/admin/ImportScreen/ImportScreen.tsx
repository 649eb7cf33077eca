import type {ImportKind} from '@keelmark/core';
import {useState} from 'react';

import {useImportFilePicker} from '@domain/imports/useCases/useImportFilePicker';

import {FileStep} from './FileStep';
import {ImportSteps} from './ImportSteps';

export function ImportScreen() {
  const [kind, setKind] = useState<ImportKind>('ships');
  const picker = useImportFilePicker();
  const {data: source, reset} = picker.mutation;
  return source ? (
    <ImportSteps source={source} onRestart={reset} />
  ) : (
    <FileStep kind={kind} onChangeKind={setKind} picker={picker} />
  );
}
