import {memo, useDeferredValue} from 'react';

import {useReminderSync} from '@domain/reminders/useCases/useReminderSync';
import {useHasRole} from '@domain/session/useCases/useProfile';
import {useProfileSync} from '@domain/session/useCases/useProfileSync';
import {useRefetchOnReconnect} from '@domain/session/useCases/useRefetchOnReconnect';
import {useFleetSync} from '@domain/sync/useCases/useFleetSync';
import {FleetForecastScreen} from '@screens/fleet/FleetForecastScreen/FleetForecastScreen';
import {FleetRecommendationsScreen} from '@screens/fleet/FleetRecommendationsScreen/FleetRecommendationsScreen';
import {ChangePasswordScreen} from '@screens/settings/ChangePasswordScreen/ChangePasswordScreen';
import {AddAttachmentScreen} from '@screens/ship/AddAttachmentScreen/AddAttachmentScreen';
import {AttachmentScreen} from '@screens/ship/AttachmentScreen/AttachmentScreen';
import {CertificateScreen} from '@screens/ship/CertificateScreen/CertificateScreen';
import {ChecklistScreen} from '@screens/ship/ChecklistScreen/ChecklistScreen';
import {ContinuousItemsScreen} from '@screens/ship/ContinuousItemsScreen/ContinuousItemsScreen';
import {DocumentScreen} from '@screens/ship/DocumentScreen/DocumentScreen';
import {EditAttachmentScreen} from '@screens/ship/EditAttachmentScreen/EditAttachmentScreen';
import {PeriodicalSurveyScreen} from '@screens/ship/PeriodicalSurveyScreen/PeriodicalSurveyScreen';
import {RecommendationScreen} from '@screens/ship/RecommendationScreen/RecommendationScreen';
import {ShipForecastScreen} from '@screens/ship/ShipForecastScreen/ShipForecastScreen';
import {StatusReportScreen} from '@screens/ship/StatusReportScreen/StatusReportScreen';
import {VerifyCopyScreen} from '@screens/ship/VerifyCopyScreen/VerifyCopyScreen';
import {VisitScreen} from '@screens/ship/VisitScreen/VisitScreen';

import {adminScreens} from './adminScreens';
import {HomeTabs} from './HomeTabs';
import {ShipTabs} from './ShipTabs';
import {SignedInStack as Stack} from './signedInStack';

function ReminderSync() {
  useReminderSync();
  return null;
}

/** A separate component, so that its subscriptions do not render the navigator again. */
function BackgroundSync() {
  useProfileSync();
  useFleetSync();
  useRefetchOnReconnect();
  // Reminders read every deadline from storage, which must not delay the first frame.
  const hasRendered = useDeferredValue(true, false);
  return hasRendered && <ReminderSync />;
}

export const SignedInNavigator = memo(function SignedInNavigator() {
  const isStaff = useHasRole(['staff']);
  return (
    <>
      <BackgroundSync />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Ship" component={ShipTabs} getId={({params}) => params.shipId} />
        <Stack.Screen name="FleetRecommendations" component={FleetRecommendationsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Certificate" component={CertificateScreen} />
        <Stack.Screen name="PeriodicalSurvey" component={PeriodicalSurveyScreen} />
        <Stack.Screen name="ContinuousItems" component={ContinuousItemsScreen} />
        <Stack.Screen name="Recommendation" component={RecommendationScreen} />
        <Stack.Screen name="Visit" component={VisitScreen} />
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="AddAttachment" component={AddAttachmentScreen} />
        <Stack.Screen name="Attachment" component={AttachmentScreen} />
        <Stack.Screen name="EditAttachment" component={EditAttachmentScreen} />
        <Stack.Screen name="FleetForecast" component={FleetForecastScreen} />
        <Stack.Screen name="ShipForecast" component={ShipForecastScreen} />
        <Stack.Screen name="StatusReport" component={StatusReportScreen} />
        <Stack.Screen name="VerifyCopy" component={VerifyCopyScreen} />
        {isStaff && adminScreens}
      </Stack.Navigator>
    </>
  );
});
