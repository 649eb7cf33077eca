import type {IconName} from '@components/Icon/Icon';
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
};

export function useShipTabNames(): ShipTabName[] {
  return Object.keys(SHIP_TAB_ICONS) as ShipTabName[];
}
