import type {CalendarDate, Grant} from '@keelmark/core';

import {i18n} from '@i18n/i18n';

export function describeGrantee({companyName, userEmail}: Grant): string {
  return companyName ?? userEmail ?? '';
}

export function describeGrantEnd({expiresOn}: Grant, today: CalendarDate): string {
  if (expiresOn === null) {
    return i18n.t('admin.access.noEnd');
  }
  return i18n.t(expiresOn < today ? 'admin.access.endedOn' : 'admin.access.endsOn', {
    date: expiresOn,
  });
}
