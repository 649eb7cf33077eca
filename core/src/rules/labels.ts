import type {DeadlineKind} from '../schemas/enums';

// The English names that the app, the exports and the mail share.

export const STATE_LABELS = {
  overdue: 'Overdue',
  in_window: 'In window',
  due_soon: 'Due soon',
  ok: 'OK',
  in_class: 'In class',
  suspended: 'Suspended',
  withdrawn: 'Withdrawn',
  expired: 'Expired',
  draft: 'Draft',
  no_expiry: 'No expiry',
  no_due_date: 'No due date',
  no_class: 'No class recorded',
  completed: 'Completed',
  partial: 'Partial',
  postponed: 'Postponed',
} as const;

export const ALERT_LABELS = {
  class_suspended: 'Class suspended',
  class_withdrawn: 'Class withdrawn',
  certificate_suspended: 'Certificate suspended',
  certificate_expired: 'Certificate expired',
  endorsement_missed: 'Endorsement missed',
} as const;

export const DEADLINE_KIND_LABELS = {
  certificate: 'Certificate',
  periodical_survey: 'Survey',
  continuous_items: 'Continuous survey',
  recommendation: 'Recommendation',
} as const satisfies Record<DeadlineKind, string>;
