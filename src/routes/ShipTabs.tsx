import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';

import {TabBar} from '@components/TabBar/TabBar';
import {AttachmentsScreen} from '@screens/ship/AttachmentsScreen/AttachmentsScreen';
import {CertificatesScreen} from '@screens/ship/CertificatesScreen/CertificatesScreen';
import {ChecklistsScreen} from '@screens/ship/ChecklistsScreen/ChecklistsScreen';
import {EndorsementScreen} from '@screens/ship/EndorsementScreen/EndorsementScreen';
import {HistoryScreen} from '@screens/ship/HistoryScreen/HistoryScreen';
import {OverviewScreen} from '@screens/ship/OverviewScreen/OverviewScreen';
import {RecommendationsScreen} from '@screens/ship/RecommendationsScreen/RecommendationsScreen';
import {ReportsScreen} from '@screens/ship/ReportsScreen/ReportsScreen';
import {ScheduleScreen} from '@screens/ship/ScheduleScreen/ScheduleScreen';
import {SHIP_TAB_ICONS, useShipTabNames} from '@screens/ship/shared/shipTabs';
import {SurveyStatusScreen} from '@screens/ship/SurveyStatusScreen/SurveyStatusScreen';

import type {RouteProps, ShipTabProps, ShipTabRoutes} from './routeTypes';

const Tabs = createBottomTabNavigator<ShipTabRoutes>();

const SCREENS: Record<keyof ShipTabRoutes, ComponentType<ShipTabProps>> = {
  Overview: OverviewScreen,
  SurveyStatus: SurveyStatusScreen,
  Certificates: CertificatesScreen,
  Schedule: ScheduleScreen,
  Recommendations: RecommendationsScreen,
  Endorsement: EndorsementScreen,
  History: HistoryScreen,
  Checklists: ChecklistsScreen,
  Reports: ReportsScreen,
  Attachments: AttachmentsScreen,
};

export function ShipTabs({route}: RouteProps<'Ship'>) {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} icons={SHIP_TAB_ICONS} />}
    >
      {useShipTabNames().map(name => {
        const TabScreen = SCREENS[name];
        return (
          <Tabs.Screen key={name} name={name} options={{title: t(`ship.tabs.${name}`)}}>
            {() => <TabScreen shipId={route.params.shipId} />}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
