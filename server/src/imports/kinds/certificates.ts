import {
  createCertificateSchema,
  findCatalogueEntry,
  groupBy,
  isCurrentCertificate,
} from '@keelmark/core';

import {moveSurveysToRenewals} from '../../certificates/certificateService';
import type {StoredRecord} from '../../records/entities';
import type {BatchImporter} from '../batches';
import type {NoticeCode} from '../importReport';
import {listCreations, listUpdates, type RecordPlan, type StoredValues} from '../recordPlan';
import {normalizeName, RowError, type RowValues} from '../rows';
import {planShipRecords, type ShipRecordRules} from './shipRecords';

type StoredCertificate = StoredRecord<'certificate'>;

const RULES: ShipRecordRules<'certificate'> = {
  entity: 'certificate',
  schema: createCertificateSchema,
  labelField: 'title',
  // A renewal has the title of the certificate that it replaces, and a later issue date.
  keyFields: ['title', 'issueDate'],
  trackedFields: ['kind', 'expiryDate', 'lastEndorsedDate', 'windowStart', 'windowEnd', 'status'],
  defaults: {status: 'valid'},
};

function compareIssueDates(left: {issueDate?: unknown}, right: {issueDate?: unknown}): number {
  const [leftDate, rightDate] = [String(left.issueDate), String(right.issueDate)];
  return Number(leftDate > rightDate) - Number(leftDate < rightDate);
}

function reviewDates({record, values}: RecordPlan): NoticeCode[] {
  const {issueDate, expiryDate}: Record<string, unknown> = {...record, ...values};
  return typeof expiryDate === 'string' && expiryDate < String(issueDate)
    ? ['expired_before_issue']
    : [];
}

/** One ship's certificates with one title. New ones are added in order of issue. */
class CertificateSeries {
  /** The certificates, stored or new, that nothing replaces yet. */
  private current: {id: string; issueDate: string}[];

  constructor(
    /** In order of issue. */
    private readonly stored: readonly StoredCertificate[],
    /** Receives the id of the new, earlier certificate that a stored one comes to replace. */
    private readonly predecessorIds: Map<StoredCertificate, string>,
  ) {
    this.current = stored.filter(isCurrentCertificate);
  }

  /** A row with no issue date means the current certificate; one with no kind keeps the kind. */
  completeValues(values: RowValues): RowValues {
    const issueDate = this.current.length === 1 ? this.current[0]?.issueDate : undefined;
    const closest =
      this.stored.find(stored => stored.issueDate === (values.issueDate ?? issueDate)) ??
      this.stored.at(-1);
    const kind =
      values.kind ?? closest?.kind ?? findCatalogueEntry(normalizeName(values.title ?? ''))?.kind;
    if (!kind) {
      throw new RowError(
        'kind',
        'This is not a standard title, so say whether it is class or statutory: in a column, or as one value for every row',
      );
    }
    return {...(issueDate && {issueDate}), kind, ...values};
  }

  /** Links a new certificate into the series, so that only the latest one is a deadline. */
  addCertificate({id, values}: RecordPlan): NoticeCode[] {
    const issueDate = String(values.issueDate);
    const predecessor = this.current.findLast(current => current.issueDate < issueDate);
    const successor = this.stored.find(
      stored => !stored.draft && stored.status !== 'withdrawn' && stored.issueDate > issueDate,
    );
    if (successor?.replacesId) {
      throw new RowError(
        'issueDate',
        `The certificate issued on ${successor.issueDate} already replaces another one. Add this earlier one by hand`,
      );
    }
    if (predecessor) {
      values.replacesId = predecessor.id;
    }
    this.current = [...this.current.filter(other => other !== predecessor), {id, issueDate}];
    this.current.sort(compareIssueDates);
    if (successor) {
      this.predecessorIds.set(successor, id);
      return ['past_certificate'];
    }
    return predecessor ? ['renewal'] : [];
  }

  /** True when one of `certificates` is a draft that will replace a certificate of this series. */
  hasDraftRenewal(certificates: readonly StoredCertificate[]): boolean {
    return certificates.some(
      ({draft, replacesId}) => draft && this.stored.some(({id}) => id === replacesId),
    );
  }
}

export const importCertificates: BatchImporter = async (context, rows) => {
  const predecessorIds = new Map<StoredCertificate, string>();
  const orderedRows = rows.toSorted((left, right) => compareIssueDates(left.values, right.values));

  const plans = await planShipRecords(context, orderedRows, RULES, (_, records) => {
    const storedByTitle = groupBy(records.toSorted(compareIssueDates), ({title}) =>
      normalizeName(title),
    );
    const seriesByTitle = new Map<string, CertificateSeries>();
    function getSeries(values: StoredValues): CertificateSeries {
      const title = normalizeName(values.title ?? '');
      const series =
        seriesByTitle.get(title) ??
        new CertificateSeries(storedByTitle.get(title) ?? [], predecessorIds);
      seriesByTitle.set(title, series);
      return series;
    }

    return {
      completeValues: values => getSeries(values).completeValues(values),
      reviewPlan(plan) {
        const dateNotices = reviewDates(plan);
        // A withdrawn certificate is no deadline, so it must not hide one by replacing it.
        if (plan.record || plan.values.status === 'withdrawn') {
          return dateNotices;
        }
        const series = getSeries(plan.values);
        if (series.hasDraftRenewal(records)) {
          throw new RowError(
            'title',
            'A draft survey renews this certificate. Publish or delete it first',
          );
        }
        const notices = [...dateNotices, ...series.addCertificate(plan)];
        return 'expiryDate' in plan.values ? notices : [...notices, 'no_deadline'];
      },
    };
  });

  const {writer} = context;
  const created = await writer.insertRecords('certificate', listCreations(plans));
  const updates = new Map(listUpdates(plans).map(({record, values}) => [record, values]));
  for (const [record, replacesId] of predecessorIds) {
    updates.set(record, {...updates.get(record), replacesId});
  }
  await writer.updateRecords(
    'certificate',
    [...updates].map(([record, values]) => ({record, values})),
  );
  const relinked = [...predecessorIds].map(([record, replacesId]) => ({...record, replacesId}));
  await moveSurveysToRenewals(writer, [...created, ...relinked]);
};
