import {randomUUID} from 'node:crypto';
import type {ClassRecord, Role, Ship} from '@keelmark/core';

import {describeContent} from '../content';
import type {Tables} from '../tables';
import {buildShip, buildUser, getRelativeDate} from './builders';
import {SAMPLE_PDF} from './samplePdf';
import {SEED_COMPANIES, SEED_EMAILS, SEED_IDS} from './seedConstants';
import {createSeedRecords} from './seedRecords';
import {createSeedVisits} from './seedVisits';

const {albatross, bittern, curlew, dunlin} = SEED_IDS;
const {owner, manager} = SEED_COMPANIES;

function buildCompanyUser(key: keyof typeof SEED_COMPANIES, role: Role) {
  const {id: companyId, name: companyName} = SEED_COMPANIES[key];
  return buildUser({email: SEED_EMAILS[key], role, companyId, companyName});
}

function createShips(): Ship[] {
  const ownership = {ownerCompanyId: owner.id, ownerCompanyName: owner.name};
  return [
    buildShip({
      ...ownership,
      id: albatross,
      name: 'Albatross',
      imoNumber: '9074729',
      callSign: '9HZT5',
      flagCode: 'MT',
      portOfRegistry: 'Valletta',
      grossTonnage: 43_012,
      deadweight: 81_640,
      buildYear: 2015,
      yard: 'Storvik Verft',
      shipType: 'Bulk carrier',
      managerCompanyId: manager.id,
      managerCompanyName: manager.name,
    }),
    buildShip({
      ...ownership,
      id: bittern,
      name: 'Bittern',
      imoNumber: '9781528',
      flagCode: 'NO',
      shipType: 'Oil tanker',
    }),
    buildShip({...ownership, id: curlew, name: 'Curlew', imoNumber: '9990466'}),
    buildShip({id: dunlin, name: 'Dunlin', imoNumber: '9574195', flagCode: 'MT'}),
  ];
}

function createClassRecords(): ClassRecord[] {
  const entry = {version: 1, notation: 'KM 1A, ESP, UMS', classEntryDate: '2015-06-15'};
  const suspension = {
    id: randomUUID(),
    status: 'suspended',
    date: getRelativeDate(-12),
    reason: 'Annual survey overdue',
  } as const;
  return [
    {...entry, shipId: albatross, status: 'in_class', statusChanges: []},
    {...entry, shipId: bittern, status: 'in_class', statusChanges: []},
    {...entry, shipId: dunlin, status: 'suspended', statusChanges: [suspension]},
  ];
}

/** Returns new tables, dated from today. */
export function createSeedTables(): Tables {
  const ownerUser = buildCompanyUser('owner', 'owner');
  const uploadedAt = new Date(getRelativeDate(-7)).toISOString();
  return {
    users: [
      ownerUser,
      buildCompanyUser('manager', 'manager'),
      buildCompanyUser('noGrants', 'owner'),
      buildUser({email: SEED_EMAILS.flag, role: 'flag', flagCode: 'MT'}),
      buildUser({email: SEED_EMAILS.psc, role: 'psc'}),
      buildUser({email: SEED_EMAILS.staff, role: 'staff'}),
      buildUser({email: SEED_EMAILS.noRole, role: null}),
    ],
    codes: [],
    tokens: [],
    inspections: [],
    grants: [
      {shipId: albatross, companyId: owner.id},
      {shipId: albatross, companyId: manager.id},
      {shipId: bittern, companyId: owner.id},
      {shipId: curlew, userId: ownerUser.id},
    ],
    ships: createShips(),
    classRecords: createClassRecords(),
    ...createSeedRecords(),
    ...createSeedVisits(),
    attachments: [
      {
        ...describeContent(SAMPLE_PDF),
        id: SEED_IDS.attachment,
        version: 1,
        shipId: albatross,
        companyId: owner.id,
        companyName: owner.name,
        title: 'Docking plan',
        category: 'technical',
        note: null,
        mime: 'application/pdf',
        uploadedBy: ownerUser.id,
        createdAt: uploadedAt,
        updatedAt: uploadedAt,
      },
    ],
  };
}
