import { FORM_OPTIONS, Stack } from './Stack';
import { ContractorDetailScreen } from '../screens/contractors/ContractorDetailScreen';
import { ContractorFormScreen } from '../screens/contractors/ContractorFormScreen';
import { ContractorListScreen } from '../screens/contractors/ContractorListScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { ExpenseDetailScreen } from '../screens/expenses/ExpenseDetailScreen';
import { ExpenseFormScreen } from '../screens/expenses/ExpenseFormScreen';
import { ExpenseListScreen } from '../screens/expenses/ExpenseListScreen';
import { PurchasePriceFormScreen } from '../screens/expenses/PurchasePriceFormScreen';
import { CsvImportScreen } from '../screens/imports/CsvImportScreen';
import { ItemDetailScreen } from '../screens/items/ItemDetailScreen';
import { ItemFormScreen } from '../screens/items/ItemFormScreen';
import { LabelsScreen } from '../screens/labels/LabelsScreen';
import { MaintenanceChecklistScreen } from '../screens/maintenance/MaintenanceChecklistScreen';
import { MaintenanceReviewScreen } from '../screens/maintenance/MaintenanceReviewScreen';
import { InviteFormScreen } from '../screens/members/InviteFormScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ServiceEventDetailScreen } from '../screens/service-events/ServiceEventDetailScreen';
import { ServiceEventFormScreen } from '../screens/service-events/ServiceEventFormScreen';
import { ServiceHistoryScreen } from '../screens/service-events/ServiceHistoryScreen';
import { HomeSettingsScreen } from '../screens/settings/HomeSettingsScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';

/** Lists and details. Every stack has them, so they open above the tab bar of the current tab. */
export const HOME_BROWSE_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <Stack.Screen name="ServiceEventDetail" component={ServiceEventDetailScreen} />
    <Stack.Screen name="ServiceHistory" component={ServiceHistoryScreen} />
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <Stack.Screen name="ExpenseList" component={ExpenseListScreen} />
    <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
    <Stack.Screen name="ContractorList" component={ContractorListScreen} />
    <Stack.Screen name="ContractorDetail" component={ContractorDetailScreen} />
    <Stack.Screen name="ProjectList" component={ProjectListScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
  </Stack.Group>
);

/** Only the root stack has these, so they cover the tab bar. */
export const HOME_FORM_SCREENS = (
  <Stack.Group screenOptions={FORM_OPTIONS}>
    <Stack.Screen name="Scan" component={ScanScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
    <Stack.Screen name="InviteForm" component={InviteFormScreen} />
    <Stack.Screen name="ItemForm" component={ItemFormScreen} />
    <Stack.Screen name="MaintenanceChecklist" component={MaintenanceChecklistScreen} />
    <Stack.Screen
      name="MaintenanceReview"
      component={MaintenanceReviewScreen}
      options={{ animation: 'default' }}
    />
    <Stack.Screen name="ServiceEventForm" component={ServiceEventFormScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
    <Stack.Screen name="Labels" component={LabelsScreen} />
    <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="CsvImport" component={CsvImportScreen} />
    <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
    <Stack.Screen name="PurchasePriceForm" component={PurchasePriceFormScreen} />
    <Stack.Screen name="ContractorForm" component={ContractorFormScreen} />
    <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
    {/* Its pinned buttons replace the tab bar, as a form's do. */}
    <Stack.Screen
      name="ProjectDetail"
      component={ProjectDetailScreen}
      options={{ animation: 'default' }}
    />
  </Stack.Group>
);
