import type {
  Attachment,
  AuditEntry,
  Certificate,
  Checklist,
  ClassRecord,
  ClassStatus,
  Company,
  ContinuousItem,
  DocumentDetail,
  FleetDeadline,
  FleetShip,
  Grant,
  LookupEntry,
  Operation,
  PeriodicalSurvey,
  Recommendation,
  RecordChange,
  Ship,
  User,
  Visit,
} from '@keelmark/core';
import type {Generated} from 'kysely';

// The driver returns `date` and `timestamptz` columns as ISO 8601 strings.

interface ViewColumns<ShipId = string> {
  id: string;
  shipId: ShipId;
  draft: boolean;
  /** Display name for the audit log and for error messages. */
  label: string;
}

export interface Views {
  company_view: Company & ViewColumns<null>;
  user_view: User & ViewColumns<null>;
  grant_view: Grant & ViewColumns;
  ship_view: Ship & ViewColumns;
  class_record_view: ClassRecord & ViewColumns;
  certificate_view: Certificate & ViewColumns;
  periodical_survey_view: PeriodicalSurvey & ViewColumns;
  continuous_item_view: ContinuousItem & ViewColumns;
  recommendation_view: Recommendation & ViewColumns;
  visit_view: Visit & ViewColumns & {appliedChanges: RecordChange[]};
  operation_view: Operation & ViewColumns;
  checklist_view: Checklist & ViewColumns;
  document_view: DocumentDetail & ViewColumns & {fileKey: string | null};
  attachment_view: Attachment & ViewColumns & {fileKey: string};
}

/** The table under `View`, which lacks the view's `Computed` columns. */
type BaseTable<View extends keyof Views, Computed extends keyof Views[View] = never> = Omit<
  Views[View],
  Computed | 'draft' | 'label'
>;

type LogTable<Entry> = Omit<Entry, 'id' | 'createdAt' | 'userEmail' | 'shipName'> & {
  id: Generated<string>;
  createdAt: Generated<string>;
};

export type CodePurpose = 'invitation' | 'password_reset';

export interface Tables extends Views {
  companies: BaseTable<'company_view', 'shipId'>;
  users: BaseTable<'user_view', 'shipId' | 'companyName'> & {
    passwordHash: string | null;
    weeklyMailWeek: string | null;
  };
  grants: BaseTable<'grant_view', 'shipName' | 'userEmail' | 'companyName' | 'granteeCompanyId'>;
  ships: BaseTable<'ship_view', 'shipId' | 'ownerCompanyName' | 'managerCompanyName'>;
  class_records: BaseTable<'class_record_view', 'shipId' | 'statusChanges'>;
  certificates: BaseTable<'certificate_view', 'documentId' | 'replacedById'>;
  periodical_surveys: BaseTable<'periodical_survey_view'>;
  continuous_items: BaseTable<'continuous_item_view'>;
  recommendations: BaseTable<'recommendation_view'>;
  visits: BaseTable<'visit_view', 'published' | 'operations'>;
  operations: BaseTable<
    'operation_view',
    'surveyName' | 'continuousItemCode' | 'certificateTitle' | 'recommendationNumber'
  >;
  checklists: BaseTable<'checklist_view', 'visitDate' | 'visitPort'>;
  documents: BaseTable<'document_view', 'visitDate' | 'visitPort' | 'superseded'>;
  attachments: BaseTable<'attachment_view', 'companyName'>;
  class_status_changes: {
    id: Generated<string>;
    shipId: string;
    status: ClassStatus;
    date: Generated<string>;
    reason: string | null;
  };

  sessions: {id: Generated<string>; userId: string; expiresAt: string};
  access_tokens: {tokenHash: string; sessionId: string; expiresAt: string};
  refresh_tokens: {
    tokenHash: string;
    sessionId: string;
    parentHash: string | null;
    supersededAt: string | null;
  };
  one_time_codes: {
    userId: string;
    purpose: CodePurpose;
    codeHash: string;
    expiresAt: string;
    attemptCount: number;
  };
  attempt_counters: {key: string; attemptCount: number; expiresAt: string};

  inspections: {userId: string; shipId: string; lookedUpAt: string; expiresAt: string};
  lookup_log: LogTable<LookupEntry>;
  audit_log: LogTable<AuditEntry>;

  import_baselines: {
    entity: AuditEntry['entity'];
    shipId: string;
    recordId: string;
    naturalKey: string;
    fields: Record<string, string | number | boolean | null>;
  };
  import_progress: {id: string; processedRowCount: number; rowCount: number};

  deadlines: FleetDeadline;
  fleet_ships: Omit<FleetShip, 'inspection' | 'revision'> & {revision: string; itemJson: FleetShip};
  ship_statuses: {id: string; gzippedJson: Buffer};
}
