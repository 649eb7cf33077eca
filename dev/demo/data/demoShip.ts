import type {ClassStatus, CreateShipInput} from '@keelmark/core';

import type {CompanyKey} from './accounts';
import type {DemoAttachment} from './attachments';
import type {CertificateType} from './certificateTypes';
import type {Finding} from './findings';

/** Visits are given by their index in the ship's history, oldest first. */
export interface ShipFinding extends Finding {
  imposedAtVisit: number;
  postponedAtVisit?: number;
  clearedAtVisit?: number;
  /** The current due date, in days from today. */
  dueInDays?: number;
}

export interface ClassHistory {
  notation: string;
  /** The ship's age at the renewal survey with which its recorded history starts. */
  initialAgeYears: number;
  /** Months from that renewal to today, which sets the ship's position in its survey cycle. */
  recordedMonths: number;
  extraCertificates?: CertificateType[];
  hasContinuousSurvey?: boolean;
  findings?: ShipFinding[];
  /** The certificate whose survey the latest visit left partly done. */
  unendorsedCertificate?: CertificateType;
  suspendedCertificate?: CertificateType;
  statusChanges?: {status: ClassStatus; daysAgo: number; reason: string}[];
  /** When set, the next visit of the cycle took place yesterday and is not yet published. */
  draftVisit?: {reissuedCertificate: CertificateType};
}

export interface DemoShip {
  particulars: CreateShipInput;
  owner: CompanyKey;
  manager?: CompanyKey;
  /** Undefined for a ship under construction. */
  history?: ClassHistory;
  attachments?: DemoAttachment[];
}
