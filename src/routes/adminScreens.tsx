import {AdminCompaniesScreen} from '@screens/admin/AdminCompaniesScreen/AdminCompaniesScreen';
import {AdminDraftsScreen} from '@screens/admin/AdminDraftsScreen/AdminDraftsScreen';
import {AdminGrantsScreen} from '@screens/admin/AdminGrantsScreen/AdminGrantsScreen';
import {AdminShipScreen} from '@screens/admin/AdminShipScreen/AdminShipScreen';
import {AdminShipRecordsScreen} from '@screens/admin/AdminShipRecordsScreen/AdminShipRecordsScreen';
import {AdminShipsScreen} from '@screens/admin/AdminShipsScreen/AdminShipsScreen';
import {AdminUsersScreen} from '@screens/admin/AdminUsersScreen/AdminUsersScreen';
import {AuditLogScreen} from '@screens/admin/AuditLogScreen/AuditLogScreen';
import {CertificateFormScreen} from '@screens/admin/CertificateFormScreen/CertificateFormScreen';
import {ChecklistFormScreen} from '@screens/admin/ChecklistFormScreen/ChecklistFormScreen';
import {ClassFormScreen} from '@screens/admin/ClassFormScreen/ClassFormScreen';
import {CompanyFormScreen} from '@screens/admin/CompanyFormScreen/CompanyFormScreen';
import {DocumentFormScreen} from '@screens/admin/DocumentFormScreen/DocumentFormScreen';
import {GrantFormScreen} from '@screens/admin/GrantFormScreen/GrantFormScreen';
import {ImportScreen} from '@screens/admin/ImportScreen/ImportScreen';
import {ItemFormScreen} from '@screens/admin/ItemFormScreen/ItemFormScreen';
import {LookupLogScreen} from '@screens/admin/LookupLogScreen/LookupLogScreen';
import {OperationFormScreen} from '@screens/admin/OperationFormScreen/OperationFormScreen';
import {PublishVisitScreen} from '@screens/admin/PublishVisitScreen/PublishVisitScreen';
import {RecommendationFormScreen} from '@screens/admin/RecommendationFormScreen/RecommendationFormScreen';
import {ShipAccessScreen} from '@screens/admin/ShipAccessScreen/ShipAccessScreen';
import {ShipFormScreen} from '@screens/admin/ShipFormScreen/ShipFormScreen';
import {SurveyFormScreen} from '@screens/admin/SurveyFormScreen/SurveyFormScreen';
import {UserFormScreen} from '@screens/admin/UserFormScreen/UserFormScreen';
import {VisitEditorScreen} from '@screens/admin/VisitEditorScreen/VisitEditorScreen';
import {VisitFormScreen} from '@screens/admin/VisitFormScreen/VisitFormScreen';

import {SignedInStack as Stack} from './signedInStack';

/** The staff console. Only staff have these screens in their navigator. */
export const adminScreens = (
  <Stack.Group>
    <Stack.Screen name="AdminShips" component={AdminShipsScreen} />
    <Stack.Screen name="AdminCompanies" component={AdminCompaniesScreen} />
    <Stack.Screen name="AdminUsers" component={AdminUsersScreen} />
    <Stack.Screen name="AdminGrants" component={AdminGrantsScreen} />
    <Stack.Screen name="AdminDrafts" component={AdminDraftsScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Screen name="LookupLog" component={LookupLogScreen} />
    <Stack.Screen name="AdminShip" component={AdminShipScreen} />
    <Stack.Screen name="AdminShipRecords" component={AdminShipRecordsScreen} />
    <Stack.Screen name="ShipAccess" component={ShipAccessScreen} />
    <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
    <Stack.Screen name="PublishVisit" component={PublishVisitScreen} />
    <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
    <Stack.Screen name="ShipForm" component={ShipFormScreen} />
    <Stack.Screen name="GrantForm" component={GrantFormScreen} />
    <Stack.Screen name="ClassForm" component={ClassFormScreen} />
    <Stack.Screen name="CertificateForm" component={CertificateFormScreen} />
    <Stack.Screen name="SurveyForm" component={SurveyFormScreen} />
    <Stack.Screen name="ItemForm" component={ItemFormScreen} />
    <Stack.Screen name="RecommendationForm" component={RecommendationFormScreen} />
    <Stack.Screen name="VisitForm" component={VisitFormScreen} />
    <Stack.Screen name="OperationForm" component={OperationFormScreen} />
    <Stack.Screen name="ChecklistForm" component={ChecklistFormScreen} />
    <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
  </Stack.Group>
);
