import {addCalendarDays, computeImoCheckDigit} from '@keelmark/core';

import {SAMPLE_PDF} from '../../dev/fakeApi/seed/samplePdf';
import {createFormData} from '../../dev/support/httpClient';
import {TEST_PASSWORD} from '../../dev/support/testLogins';
import {issueCode} from '../../server/src/accounts/oneTimeCodes';
import type {Stack} from './stack';

let sequenceNumber = 100_000;

export function generateEmail() {
  return `user-${sequenceNumber++}@example.test`;
}

/** The current UTC date, which is the browser's date, plus `dayCount` days. */
export function getRelativeDate(dayCount) {
  return addCalendarDays(new Date().toISOString().slice(0, 10), dayCount);
}

/** Creates records through the API as the staff user. `fields` override the defaults. */
export class RecordFactory {
  constructor(private readonly stack: Stack) {}

  /** Creates a user whose password is `TEST_PASSWORD`. */
  async createUser(fields = {}) {
    const {staff, backend} = this.stack;
    const user = await staff.post('/users', {email: generateEmail(), ...fields});
    const code = await issueCode(backend.server.services.database, user.id, 'password_reset');
    await staff.post('/auth/code', {email: user.email, code, password: TEST_PASSWORD});
    return user;
  }

  /** Creates the owner user of a new company that has no grants. */
  async createOwner() {
    const name = `Company ${sequenceNumber++}`;
    const company = await this.stack.staff.post('/companies', {name, kind: 'owner'});
    return this.createUser({role: 'owner', companyId: company.id});
  }

  createShip(fields = {}) {
    const digits = String(sequenceNumber++);
    const imoNumber = digits + computeImoCheckDigit(digits);
    return this.stack.staff.post('/ships', {name: `Ship ${digits}`, imoNumber, ...fields});
  }

  /** Creates a ship that is granted to the company of `owner`. The result includes `grantId`. */
  async createGrantedShip({companyId}, fields = {}) {
    const ship = await this.createShip({ownerCompanyId: companyId, ...fields});
    const grant = await this.stack.staff.post('/grants', {shipId: ship.id, companyId});
    return {...ship, grantId: grant.id};
  }

  async createOwnerWithShip(shipFields = {}) {
    const owner = await this.createOwner();
    return {owner, ship: await this.createGrantedShip(owner, shipFields)};
  }

  createCertificate(ship, fields = {}) {
    return this.stack.staff.post(`/ships/${ship.id}/certificates`, {
      title: 'Load Line Certificate',
      kind: 'statutory',
      issueDate: '2020-06-15',
      expiryDate: getRelativeDate(400),
      ...fields,
    });
  }

  /** Creates a certificate whose copy is the sample PDF. */
  async createCertificateWithCopy(ship, fields = {}) {
    const certificate = await this.createCertificate(ship, fields);
    const copy = await this.createDocument(ship, {
      kind: 'certificate_copy',
      title: certificate.title,
      certificateId: certificate.id,
    });
    return {...certificate, documentId: copy.id};
  }

  createSurvey(ship, fields = {}) {
    const survey = {name: 'Annual survey', ...fields};
    return this.stack.staff.post(`/ships/${ship.id}/periodical-surveys`, survey);
  }

  createContinuousItem(survey, fields = {}) {
    return this.stack.staff.post(`/periodical-surveys/${survey.id}/items`, {
      code: `PU-${sequenceNumber++}`,
      description: 'Fire pump',
      dueDate: getRelativeDate(400),
      ...fields,
    });
  }

  createRecommendation(ship, fields = {}) {
    return this.stack.staff.post(`/ships/${ship.id}/recommendations`, {
      number: 'R-01',
      kind: 'recommendation',
      text: 'Renew the air pipe heads.',
      imposedDate: '2021-01-10',
      ...fields,
    });
  }

  /** Publishes a visit with one operation and one checklist. */
  async createPublishedVisit(ship) {
    const {staff} = this.stack;
    const {id} = await staff.post(`/ships/${ship.id}/surveys`, {date: '2022-06-01', port: 'Aden'});
    await staff.post(`/surveys/${id}/operations`, {
      description: 'Hull examination',
      result: 'completed',
    });
    await staff.post(`/surveys/${id}/checklists`, {
      title: 'Hull checklist',
      items: [{question: 'Are the hatch covers weathertight?', answer: 'yes'}],
    });
    return staff.post(`/surveys/${id}/publish`);
  }

  /** Uploads the sample PDF, unless `fields` has `text`. */
  createDocument(ship, fields = {}) {
    const form = createFormData(
      {title: 'Survey report', kind: 'narrative_report', ...fields},
      fields.text ? undefined : SAMPLE_PDF,
    );
    return this.stack.staff.post(`/ships/${ship.id}/documents`, form);
  }
}
