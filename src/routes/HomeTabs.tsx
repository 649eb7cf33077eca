import {COMPANY_ROLES} from '@keelmark/core';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import type {IconName} from '@components/Icon/Icon';
import {TabBar} from '@components/TabBar/TabBar';
import {useOverdueShipCount} from '@domain/fleet/useCases/useOverdueShipCount';
import {useHasRole} from '@domain/session/useCases/useProfile';
import {AdminHomeScreen} from '@screens/admin/AdminHomeScreen/AdminHomeScreen';
import {DueDatesScreen} from '@screens/fleet/DueDatesScreen/DueDatesScreen';
import {FleetScreen} from '@screens/fleet/FleetScreen/FleetScreen';
import {SettingsScreen} from '@screens/settings/SettingsScreen/SettingsScreen';

import type {HomeTabRoutes} from './routeTypes';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

const ICONS: Record<keyof HomeTabRoutes, IconName> = {
  Fleet: 'ferry',
  DueDates: 'calendar-clock',
  Admin: 'shield-account',
  Settings: 'cog',
};

export function HomeTabs() {
  const {t} = useTranslation();
  const hasDueTable = useHasRole(COMPANY_ROLES);
  const isStaff = useHasRole(['staff']);
  const overdueCount = useOverdueShipCount();

  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} icons={ICONS} />}
    >
      <Tabs.Screen
        name="Fleet"
        component={FleetScreen}
        options={{title: t('fleet.title'), tabBarBadge: overdueCount}}
      />
      {hasDueTable && (
        <Tabs.Screen
          name="DueDates"
          component={DueDatesScreen}
          options={{title: t('fleet.due.title')}}
        />
      )}
      {isStaff && (
        <Tabs.Screen name="Admin" component={AdminHomeScreen} options={{title: t('admin.title')}} />
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: t('settings.title')}}
      />
    </Tabs.Navigator>
  );
}
