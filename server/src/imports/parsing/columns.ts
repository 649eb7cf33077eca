import {groupBy, IMPORT_FIELDS, type ImportField, type ImportOptions} from '@keelmark/core';

import {ApiError} from '../../http/apiError';
import {normalizeName, quoteValue} from '../rows';
import {findFieldColumns} from './headings';

export interface Column {
  field: ImportField;
  heading: string;
  index: number;
}

export function createOptionError(option: keyof ImportOptions, message: string): ApiError {
  return new ApiError('invalid', message, {[option]: message});
}

/** Names each column of a header row. A blank or repeated heading gets its column's position. */
export function listHeadings(cells: readonly string[]): string[] {
  const cellsByName = groupBy(cells, normalizeName);
  return cells.map((cell, index) => {
    const isUnique = cell !== '' && cellsByName.get(normalizeName(cell))?.length === 1;
    return (isUnique ? cell : `${cell} (column ${index + 1})`).replace(/\s+/g, ' ').trim();
  });
}

/** Lists, for each field, the columns of the header row `cells` that could supply it. */
export function matchColumns(
  cells: readonly string[],
  {kind, mapping = {}, fixed = {}}: ImportOptions,
): {field: ImportField; candidates: Column[]}[] {
  const headings = listHeadings(cells);
  const names = headings.map(normalizeName);
  const findIndex = (heading: string | null) => names.indexOf(normalizeName(heading?.trim() ?? ''));
  const mappedIndexes = Object.values(mapping).map(findIndex);
  const unmappedCells = cells.map((cell, index) => (mappedIndexes.includes(index) ? '' : cell));

  function findIndexes(field: ImportField): number[] {
    const mappedHeading = mapping[field.name];
    if (mappedHeading !== undefined) {
      return [findIndex(mappedHeading)];
    }
    return field.name in fixed ? [] : findFieldColumns(kind, field, unmappedCells);
  }

  return IMPORT_FIELDS[kind].map(field => ({
    field,
    candidates: findIndexes(field).flatMap(index => {
      const heading = headings[index];
      return heading === undefined ? [] : [{field, heading, index}];
    }),
  }));
}

function assertKnownFields(options: ImportOptions, option: 'mapping' | 'fixed'): void {
  const fieldNames = IMPORT_FIELDS[options.kind].map(({name}) => name);
  const unknownName = Object.keys(options[option] ?? {}).find(name => !fieldNames.includes(name));
  if (unknownName !== undefined) {
    throw createOptionError(
      option,
      `There is no field ${quoteValue(unknownName)}. Use one of: ${fieldNames.join(', ')}`,
    );
  }
}

function findMappingProblem(
  {name, heading, isRequired}: ImportField,
  candidates: readonly Column[],
  {mapping = {}, fixed = {}}: ImportOptions,
): string | null {
  const mappedHeading = mapping[name];
  if (mappedHeading && name in fixed) {
    return `Give "${heading}" either a column or a fixed value, not both`;
  }
  if (mappedHeading && candidates.length === 0) {
    return `This file has no column ${quoteValue(mappedHeading)}`;
  }
  if (candidates.length > 1) {
    const choices = candidates.map(column => quoteValue(column.heading)).join(' or ');
    return `More than one column could be "${heading}". Choose ${choices}`;
  }
  if (isRequired && candidates.length === 0 && !(name in fixed)) {
    return `The header row has no column "${heading}". Add that heading, or choose its column`;
  }
  return null;
}

/** Chooses the column of each field. Throws when the choice is incomplete or ambiguous. */
export function resolveColumns(cells: readonly string[], options: ImportOptions): Column[] {
  assertKnownFields(options, 'mapping');
  assertKnownFields(options, 'fixed');
  return matchColumns(cells, options).flatMap(({field, candidates}) => {
    const problem = findMappingProblem(field, candidates, options);
    if (problem) {
      throw createOptionError('mapping', problem);
    }
    return candidates;
  });
}

export function toMapping(columns: readonly Column[]): Record<string, string> {
  return Object.fromEntries(columns.map(({field, heading}) => [field.name, heading]));
}
