import {randomUUID} from 'node:crypto';
import type {CreateCompanyInput} from '@keelmark/core';

import {STAFF_EMAIL} from '../../support/testLogins';

export const SEED_EMAILS = {
  owner: 'owner@keelmark.test',
  manager: 'manager@keelmark.test',
  flag: 'flag@keelmark.test',
  psc: 'psc@keelmark.test',
  staff: STAFF_EMAIL,
  noRole: 'no-role@keelmark.test',
  noGrants: 'no-grants@keelmark.test',
};

export const SEED_COMPANIES = {
  owner: {id: randomUUID(), name: 'Northsound Shipping', kind: 'owner'},
  manager: {id: randomUUID(), name: 'Quayside Management', kind: 'manager'},
  noGrants: {id: randomUUID(), name: 'Southreach Lines', kind: 'owner'},
} satisfies Record<string, CreateCompanyInput>;

/** Ids of the seeded rows that tests address. They are constant within one test file. */
export const SEED_IDS = {
  /** Has every kind of record, and a survey in its window. Granted to the owner and the manager. */
  albatross: randomUUID(),
  /** Has a certificate that expired yesterday. Granted to the owner. */
  bittern: randomUUID(),
  /** Has no records. Granted to the owner. */
  curlew: randomUUID(),
  /** Has its class suspended. Granted to nobody. */
  dunlin: randomUUID(),
  classCertificate: randomUUID(),
  certificateCopy: randomUUID(),
  markdownReport: randomUUID(),
  draftVisit: randomUUID(),
  draftReport: randomUUID(),
  attachment: randomUUID(),
};
