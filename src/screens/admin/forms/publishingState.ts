import type {ShipFormProps} from './RecordLoader';

/** How a record that a visit can issue stands to publishing, whether it is stored or new. */
export function getPublishingState({
  record,
  visit,
}: ShipFormProps<'certificate' | 'periodical_survey' | 'recommendation'>) {
  const isDraft = record?.draft ?? visit?.published === false;
  return {
    isDraft,
    canDelete: isDraft || record?.visitId === null,
    /** The visit with which the record goes live; undefined when saving publishes it. */
    draftVisitId: isDraft ? (record?.visitId ?? visit?.id) : undefined,
  };
}

/** A record may refer to a draft only when both go live with the visit `draftVisitId`. */
export function canReferTo(
  target: {draft?: boolean; visitId?: string | null},
  draftVisitId: string | undefined,
): boolean {
  return !target.draft || target.visitId === draftVisitId;
}
