import {ATTACHMENT_ROLES, type Recommendation, type Role, type ShipDocument} from '@keelmark/core';

import type {ShipSection} from '@infra/queryKeys';

export type ShipListSection = Exclude<ShipSection, 'status'>;

/** The lists that complete a ship's record for `role`, the most used first. */
export function listShipListSections(role: Role | null): ShipListSection[] {
  const sections: ShipListSection[] = ['documents', 'surveys', 'checklists'];
  return role && ATTACHMENT_ROLES.includes(role) ? [...sections, 'attachments'] : sections;
}

/** A certificate's copies are listed with it; every other document is listed under Reports. */
export function isReport({certificateId}: ShipDocument): boolean {
  return certificateId === null;
}

/** True for a published, open recommendation or memorandum. */
export function isOpenItem({status, draft}: Recommendation): boolean {
  return status === 'open' && !draft;
}
