import type {
  DocumentType,
  CalendarDate,
  ExpenseFields,
  MagicLinkRequest,
  ProjectFields,
  ServiceEventFields,
  TaskFields,
} from '@gable/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScannedPage } from '../services/scan/scannedPages';
import type { HomeDestination } from '../stores/destinationStore';
import type { DocumentOwner } from '../utils/documentOwners';

type NewDocumentParams = { owner?: DocumentOwner; type?: DocumentType };

export type TabParams = {
  DashboardTab: undefined;
  ItemsTab: undefined;
  TasksTab: undefined;
  DocumentsTab: undefined;
  MoreTab: undefined;
};

/** Every screen and its parameters. A form with no record id creates a record. */
export type RouteParams = {
  SignIn: undefined;
  SignUp: { email: string };
  EmailCode: MagicLinkRequest;

  Account: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Plan: undefined;
  Privacy: undefined;
  NameForm: undefined;
  EmailForm: undefined;
  /** Only `change` asks for the current password; the other modes follow an emailed link or code. */
  PasswordForm: { mode: 'change' | 'reset' | 'replaceRemoved' };

  HomePicker: undefined;
  PropertyForm: { homeId?: string };
  CarForm: { homeId?: string };
  NotSynced: undefined;
  HomeSwitch: { destination: HomeDestination };
  DueList: { date: CalendarDate };
  ItemLink: { itemId: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Dashboard: undefined;
  More: undefined;
  Search: undefined;
  Labels: { itemIds: string[]; query?: string };

  Settings: undefined;
  HomeSettings: undefined;
  RecentlyDeleted: undefined;
  Members: undefined;
  InviteForm: undefined;
  Reminders: undefined;

  Reports: undefined;
  CsvImport: undefined;

  ItemList: undefined;
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; parentItemId?: string; initialName?: string };

  MaintenanceChecklist: undefined;
  MaintenanceReview: { entryNames: string[] } | { itemId: string };

  ServiceHistory: undefined;
  ServiceEventDetail: { serviceEventId: string };
  ServiceEventForm: { serviceEventId?: string; initialFields?: Partial<ServiceEventFields> };

  Scan: NewDocumentParams;
  DocumentList: undefined;
  DocumentDetail: { documentId: string };
  DocumentForm: NewDocumentParams & {
    documentId?: string;
    pages?: ScannedPage[];
    pdf?: { uri: string; name: string };
  };

  ExpenseList: undefined;
  ExpenseDetail: { expenseId: string };
  ExpenseForm: { expenseId?: string; initialFields?: Partial<ExpenseFields> };
  PurchasePriceForm: undefined;

  ContractorList: undefined;
  ContractorDetail: { contractorId: string };
  ContractorForm: { contractorId?: string };

  ProjectList: undefined;
  ProjectDetail: { projectId: string };
  ProjectForm: { projectId?: string; initialFields?: Partial<ProjectFields> };

  TaskList: undefined;
  TaskDetail: { taskId: string };
  TaskForm: { taskId?: string; initialFields?: Partial<TaskFields> };
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
