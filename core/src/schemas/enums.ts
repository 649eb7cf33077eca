export const ROLES = ['owner', 'manager', 'flag', 'psc', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const COMPANY_KINDS = ['owner', 'manager'] as const;

export const CLASS_STATUSES = ['in_class', 'suspended', 'withdrawn'] as const;
export type ClassStatus = (typeof CLASS_STATUSES)[number];

export const CERTIFICATE_KINDS = ['class', 'statutory'] as const;
export type CertificateKind = (typeof CERTIFICATE_KINDS)[number];

export const CERTIFICATE_STATUSES = ['valid', 'suspended', 'withdrawn', 'expired'] as const;
export type CertificateStatus = (typeof CERTIFICATE_STATUSES)[number];

/** `audit_intermediate` is the intermediate verification of ISM, ISPS and MLC certificates. */
export const CYCLE_KINDS = [
  'annual',
  'class_intermediate',
  'statutory_intermediate',
  'audit_intermediate',
  'renewal',
  'bottom',
] as const;
export type CycleKind = (typeof CYCLE_KINDS)[number];

export const RECOMMENDATION_KINDS = ['recommendation', 'memorandum'] as const;
export type RecommendationKind = (typeof RECOMMENDATION_KINDS)[number];

export const RECOMMENDATION_STATUSES = ['open', 'cleared'] as const;
export type RecommendationStatus = (typeof RECOMMENDATION_STATUSES)[number];

export const OPERATION_RESULTS = ['completed', 'partial', 'postponed'] as const;

export const CHECKLIST_ANSWERS = ['yes', 'no', 'na'] as const;
export type ChecklistAnswer = (typeof CHECKLIST_ANSWERS)[number];

export const DOCUMENT_KINDS = ['certificate_copy', 'narrative_report', 'other'] as const;

export const DOCUMENT_MIMES = ['application/pdf', 'text/markdown'] as const;

export const ATTACHMENT_CATEGORIES = ['general', 'crew', 'technical', 'commercial'] as const;
export type AttachmentCategory = (typeof ATTACHMENT_CATEGORIES)[number];

export const ATTACHMENT_MIMES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type AttachmentMime = (typeof ATTACHMENT_MIMES)[number];

/** Ordered from the most severe to the least. */
export const DUE_STATES = ['overdue', 'in_window', 'due_soon', 'ok'] as const;
export type DueState = (typeof DUE_STATES)[number];

export const DEADLINE_KINDS = [
  'certificate',
  'periodical_survey',
  'continuous_items',
  'recommendation',
] as const;
export type DeadlineKind = (typeof DEADLINE_KINDS)[number];
