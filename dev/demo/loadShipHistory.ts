import {addCalendarDays, addCalendarMonths, type CalendarDate, type Ship} from '@keelmark/core';

import type {HttpClient} from '../support/httpClient';
import {createInitialCertificates, uploadCertificateCopies} from './certificates';
import type {ClassHistory} from './data/demoShip';
import {loadVisit} from './loadVisit';
import {fetchShipStatus, type ShipContext} from './shipContext';
import {createContinuousSurvey} from './surveys';
import {getElement, planVisits} from './visitPlan';

async function applyStatusChanges(context: ShipContext): Promise<void> {
  const {staff, shipPath, history, today} = context;
  for (const {status, daysAgo, reason} of history.statusChanges ?? []) {
    const statusDate = addCalendarDays(today, -daysAgo);
    await staff.patch(`${shipPath}/class`, {status, statusDate, statusReason: reason});
  }
  const {certificates} = await fetchShipStatus(context);
  const suspended = certificates.find(({title}) => title === history.suspendedCertificate?.title);
  if (suspended) {
    await staff.patch(`/certificates/${suspended.id}`, {status: 'suspended'});
  }
}

/** Enters `ship` in class and replays its visits in order, so that the server derives its state. */
export async function loadShipHistory(
  staff: HttpClient,
  ship: Ship,
  history: ClassHistory,
  today: CalendarDate,
): Promise<void> {
  const shipPath = `/ships/${ship.id}`;
  const visits = planVisits(history, today, Number(ship.imoNumber));
  const context = {staff, shipPath, history, visits, today};
  const deliveryDate = addCalendarMonths(getElement(visits, 0).date, -12 * history.initialAgeYears);

  await staff.patch(shipPath, {buildYear: new Date(deliveryDate).getUTCFullYear()});
  await staff.patch(`${shipPath}/class`, {
    status: 'in_class',
    notation: history.notation,
    classEntryDate: deliveryDate,
  });
  await createInitialCertificates(context, deliveryDate);
  if (history.hasContinuousSurvey) {
    await createContinuousSurvey(context);
  }
  for (const visit of visits) {
    await loadVisit(context, visit);
  }
  await uploadCertificateCopies(context);
  await applyStatusChanges(context);
}
