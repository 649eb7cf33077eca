import {toCalendarDate, type Company, type Ship} from '@keelmark/core';

import {createStaffClient, createUserClient, type Backend} from '../support/backend';
import type {HttpClient} from '../support/httpClient';
import {COMPANIES, INVITED_USERS} from './data/accounts';
import type {DemoShip} from './data/demoShip';
import {KALYMERA_SHIPS} from './data/kalymeraShips';
import {SKARVEN_SHIPS} from './data/skarvenShips';
import {loadShipHistory} from './loadShipHistory';
import {uploadAttachment} from './uploadAttachment';

/** Company ids by their key in `COMPANIES`. */
type CompanyIds = Map<string, string>;

async function createCompanies(staff: HttpClient): Promise<CompanyIds> {
  const companyIds: CompanyIds = new Map();
  for (const [key, company] of Object.entries(COMPANIES)) {
    companyIds.set(key, (await staff.post<Company>('/companies', company)).id);
  }
  return companyIds;
}

function createShip(
  staff: HttpClient,
  {particulars, owner, manager}: DemoShip,
  companyIds: CompanyIds,
): Promise<Ship> {
  return staff.post<Ship>('/ships', {
    ...particulars,
    ownerCompanyId: companyIds.get(owner),
    managerCompanyId: manager && companyIds.get(manager),
  });
}

async function createGrants(staff: HttpClient, ship: Ship): Promise<void> {
  for (const companyId of [ship.ownerCompanyId, ship.managerCompanyId].filter(id => id !== null)) {
    await staff.post('/grants', {shipId: ship.id, companyId});
  }
}

/** Loads the demo fleet and the test logins into an empty `backend`, dated from `today`. */
export async function loadDemoFleet(
  backend: Backend,
  today = toCalendarDate(new Date()),
): Promise<void> {
  const staff = await createStaffClient(backend);
  const companyIds = await createCompanies(staff);
  const users = await Promise.all(
    INVITED_USERS.map(async ({company, ...user}) => {
      const companyId = company && companyIds.get(company);
      return {company, client: await createUserClient(backend, staff, {...user, companyId})};
    }),
  );

  async function loadShip(demoShip: DemoShip): Promise<void> {
    const {history, attachments = []} = demoShip;
    const ship = await createShip(staff, demoShip, companyIds);
    if (history) {
      await loadShipHistory(staff, ship, history, today);
    }
    // Granted after the history is published, so that nobody is mailed about it.
    await createGrants(staff, ship);
    for (const user of users) {
      for (const attachment of attachments.filter(({company}) => company === user.company)) {
        await uploadAttachment(user.client, ship, attachment);
      }
    }
  }

  await Promise.all([...SKARVEN_SHIPS, ...KALYMERA_SHIPS].map(loadShip));
}
