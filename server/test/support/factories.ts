import {randomBytes} from 'node:crypto';
import {addCalendarDays, computeImoCheckDigit} from '@keelmark/core';

import {createFormData} from '../../../dev/support/httpClient';
import {issueCode} from '../../src/accounts/oneTimeCodes';
import {anonymous, backend, createSessionClient, staff} from './testBackend';

// Each factory creates one record through the API, with unique text and overridable defaults.

let sequenceNumber = 100_000;

function generateName(prefix) {
  return `${prefix}-${sequenceNumber++}`;
}

export function generateEmail() {
  return `${generateName('user')}@example.test`;
}

export function generateImoNumber() {
  const digits = String(sequenceNumber++);
  return digits + computeImoCheckDigit(digits);
}

export function generatePdf(sizeBytes = 2000) {
  const signature = Buffer.from('%PDF-1.7\n');
  return Buffer.concat([signature, randomBytes(sizeBytes - signature.length)]);
}

/** The current UTC date plus `dayCount` days. */
export function getRelativeDate(dayCount) {
  return addCalendarDays(new Date().toISOString().slice(0, 10), dayCount);
}

/** Creates a user with no password and signs in, without waiting for the invitation mail. */
export async function createClient(fields = {}) {
  const {id, email} = await staff.post('/users', {email: generateEmail(), ...fields});
  const code = await issueCode(backend.server.services.database, id, 'password_reset');
  const client = createSessionClient(await anonymous.post('/auth/code', {email, code}));
  return Object.assign(client, {userId: id, companyId: fields.companyId});
}

/** Signs in a user of a new company that has a grant for each of `ships`. */
export async function createCompanyClient(ships = [], role = 'owner') {
  const {id: companyId} = await createCompany({kind: role});
  for (const ship of ships) {
    await createGrant(ship, {companyId});
  }
  return createClient({role, companyId});
}

/** Signs in a port state control officer who has looked `ship` up. */
export async function createInspectorClient(ship) {
  const officer = await createClient({role: 'psc'});
  await officer.get(`/ships/lookup?imo=${ship.imoNumber}`);
  return officer;
}

export function createCompany(fields = {}) {
  return staff.post('/companies', {name: generateName('Company'), kind: 'owner', ...fields});
}

export function createShip(fields = {}) {
  return staff.post('/ships', {
    imoNumber: generateImoNumber(),
    name: generateName('Ship'),
    ...fields,
  });
}

export function createGrant(ship, fields) {
  return staff.post('/grants', {shipId: ship.id, ...fields});
}

export function createCertificate(ship, fields = {}) {
  return staff.post(`/ships/${ship.id}/certificates`, {
    title: generateName('Certificate'),
    kind: 'class',
    issueDate: '2020-06-15',
    expiryDate: '2025-06-15',
    ...fields,
  });
}

export function createSurvey(ship, fields = {}) {
  return staff.post(`/ships/${ship.id}/periodical-surveys`, {
    name: generateName('Survey'),
    dueDate: '2022-09-15',
    ...fields,
  });
}

export function createContinuousItem(survey, fields = {}) {
  return staff.post(`/periodical-surveys/${survey.id}/items`, {
    code: generateName('Item'),
    description: generateName('Pump'),
    dueDate: '2022-09-15',
    ...fields,
  });
}

export function createRecommendation(ship, fields = {}) {
  return staff.post(`/ships/${ship.id}/recommendations`, {
    number: generateName('Number'),
    kind: 'recommendation',
    text: generateName('Repair'),
    imposedDate: '2021-01-10',
    dueDate: '2022-09-15',
    ...fields,
  });
}

export function createVisit(ship, fields = {}) {
  return staff.post(`/ships/${ship.id}/surveys`, {
    date: '2022-06-01',
    port: generateName('Port'),
    ...fields,
  });
}

export function createOperation(visit, fields = {}) {
  return staff.post(`/surveys/${visit.id}/operations`, {
    description: generateName('Operation'),
    result: 'completed',
    ...fields,
  });
}

export function createChecklist(visit) {
  return staff.post(`/surveys/${visit.id}/checklists`, {
    title: generateName('Checklist'),
    items: [{question: generateName('Question'), answer: 'yes'}],
  });
}

/** Uploads a PDF, unless `fields` has `text`. */
export function createDocument(ship, fields = {}, file = fields.text ? undefined : generatePdf()) {
  const form = createFormData({title: generateName('Document'), kind: 'other', ...fields}, file);
  return staff.post(`/ships/${ship.id}/documents`, form);
}

export function createAttachment(client, ship, file = generatePdf()) {
  return client.post(
    `/ships/${ship.id}/attachments`,
    createFormData({title: generateName('Attachment')}, file),
  );
}

export function publishVisit(visit) {
  return staff.post(`/surveys/${visit.id}/publish`);
}

export function unpublishVisit(visit) {
  return staff.post(`/surveys/${visit.id}/unpublish`, {reason: 'Entered in error'});
}
