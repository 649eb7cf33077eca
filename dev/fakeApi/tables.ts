import type {
  Attachment,
  Certificate,
  Checklist,
  ClassRecord,
  ContinuousItem,
  DocumentDetail,
  PeriodicalSurvey,
  Profile,
  Recommendation,
  Ship,
  Visit,
} from '@keelmark/core';

/** One issued pair of tokens. The pairs of a session share its `sessionId`. */
interface TokenPair {
  sessionId: string;
  userId: string;
  accessToken: string;
  refreshToken: string;
  isAccessExpired: boolean;
}

/** Rows have the API's own shapes, and every request reads them afresh, so tests may edit them. */
export interface Tables {
  users: (Profile & {password: string})[];
  codes: {email: string; code: string}[];
  tokens: TokenPair[];
  grants: {shipId: string; companyId?: string; userId?: string}[];
  inspections: {userId: string; shipId: string; lookedUpAt: string; expiresAt: string}[];
  ships: Ship[];
  classRecords: ClassRecord[];
  certificates: Certificate[];
  periodicalSurveys: PeriodicalSurvey[];
  continuousItems: ContinuousItem[];
  recommendations: Recommendation[];
  visits: Visit[];
  checklists: Checklist[];
  documents: (DocumentDetail & {content: Buffer})[];
  attachments: (Attachment & {content: Buffer})[];
}
