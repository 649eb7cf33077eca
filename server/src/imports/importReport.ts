import {IMPORT_FIELDS, type ImportKind, type ImportResult} from '@keelmark/core';

import {pickValues, type RecordPlan} from './recordPlan';
import type {RowError} from './rows';

const MAX_NOTICE_ROW_COUNT = 20;
/** For created records and for updated ones. */
const MAX_SAMPLE_COUNT = 5;

const NOTICE_MESSAGES = {
  summary_row: 'Totals and repeated headings are left out',
  repeated_row: 'Rows that repeat an earlier row count once',
  overwritten: 'Changes made in Keelmark are overwritten',
  new_company: 'An owner or manager is not yet a company in Keelmark, and is added',
  last_survey: 'The last survey is added as a published survey',
  expired_before_issue: 'The expiry is before the issue date. Check that the two are not swapped',
  due_date_moved: "The window ends after the stated due date, so the window's end is the due date",
  no_deadline: 'The record has no expiry or due date, so it never shows as due',
  renewal: 'The certificate replaces an earlier one with the same title',
  past_certificate: 'The ship has a later certificate with the same title, which replaces this one',
};
export type NoticeCode = keyof typeof NOTICE_MESSAGES;

/** What accepting one row does. */
export interface RowOutcome {
  label: string;
  /** The row's own record, then any record that belongs to it. */
  plans: readonly [RecordPlan, ...RecordPlan[]];
  notices: readonly NoticeCode[];
}

type FileSummary = Pick<ImportResult, 'columns' | 'ignoredColumns' | 'ignoredSheets'>;

/** Collects the result of one import. */
export class ImportReport {
  private readonly result: ImportResult;
  private readonly noticeRows = new Map<NoticeCode, number[]>();

  constructor(
    private readonly kind: ImportKind,
    fileSummary: FileSummary,
  ) {
    this.result = {
      ...fileSummary,
      created: 0,
      updated: 0,
      unchanged: 0,
      rejected: [],
      notices: [],
      samples: [],
      granted: 0,
      endedAccess: [],
    };
  }

  acceptRow(row: number, {label, plans, notices}: RowOutcome): void {
    notices.forEach(code => this.addNotice(row, code));
    if (plans.some(({isOverwrite}) => isOverwrite)) {
      this.addNotice(row, 'overwritten');
    }
    if (plans.every(({changedFields}) => changedFields.length === 0)) {
      this.result.unchanged += 1;
      return;
    }
    const counter = plans[0].record ? 'updated' : 'created';
    this.result[counter] += 1;
    if (this.result[counter] <= MAX_SAMPLE_COUNT) {
      const before = {};
      const after = {};
      for (const {record, values, changedFields} of plans) {
        const fields = changedFields.filter(field => this.getHeading(field) !== null);
        Object.assign(before, pickValues(record ?? {}, fields));
        Object.assign(after, pickValues(values, fields));
      }
      this.result.samples.push({row, label, before: counter === 'created' ? null : before, after});
    }
  }

  rejectRow(row: number, {field, message, isConflict}: RowError): void {
    const column = field === null ? null : this.getHeading(field);
    this.result.rejected.push({row, column, message, conflict: isConflict});
  }

  addNotice(row: number, code: NoticeCode): void {
    const rows = this.noticeRows.get(code) ?? [];
    rows.push(row);
    this.noticeRows.set(code, rows);
  }

  addGrants(count: number): void {
    this.result.granted += count;
  }

  addEndedAccess(entry: ImportResult['endedAccess'][number]): void {
    this.result.endedAccess.push(entry);
  }

  getResult(): ImportResult {
    return {
      ...this.result,
      rejected: this.result.rejected.toSorted((left, right) => left.row - right.row),
      notices: [...this.noticeRows].map(([code, rows]) => ({
        code,
        message: NOTICE_MESSAGES[code],
        count: rows.length,
        rows: rows.toSorted((left, right) => left - right).slice(0, MAX_NOTICE_ROW_COUNT),
      })),
    };
  }

  /** The heading of the field's column or, when it has none, its heading in the template. */
  private getHeading(fieldName: string): string | null {
    const field = IMPORT_FIELDS[this.kind].find(({name}) => name === fieldName);
    return this.result.columns[fieldName] ?? field?.heading ?? null;
  }
}
