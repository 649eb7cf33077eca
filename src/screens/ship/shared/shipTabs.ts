import {ATTACHMENT_ROLES} from '@keelmark/core';

import type {IconName} from '@components/Icon/Icon';
import {useHasRole} from '@domain/session/useCases/useProfile';
import type {ShipTabRoutes} from '@routes/routeTypes';

export type ShipTabName = keyof ShipTabRoutes;

/** In tab order. */
export const SHIP_TAB_ICONS: Record<ShipTabName, IconName> = {
  Overview: 'ferry',
  SurveyStatus: 'clipboard-pulse',
  Certificates: 'certificate',
  Schedule: 'calendar-month',
  Recommendations: 'clipboard-alert',
  Endorsement: 'stamper',
  History: 'history',
  Checklists: 'checkbox-multiple-marked',
  Reports: 'file-document',
  Attachments: 'paperclip',
};

export function useShipTabNames(): ShipTabName[] {
  const hasAttachments = useHasRole(ATTACHMENT_ROLES);
  const names = Object.keys(SHIP_TAB_ICONS) as ShipTabName[];
  return names.filter(name => name !== 'Attachments' || hasAttachments);
}
