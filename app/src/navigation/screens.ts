import type { ComponentType } from 'react';

import { BillingScreen } from '../screens/Billing/BillingScreen';
import { ClientEditorScreen } from '../screens/Clients/ClientEditorScreen';
import { ClientScreen } from '../screens/Clients/ClientScreen';
import { ImportContactsScreen } from '../screens/Clients/ImportContactsScreen';
import { ScanFormScreen } from '../screens/Clients/ScanFormScreen';
import { ConnectionsScreen } from '../screens/Connections/ConnectionsScreen';
import { FormEditorScreen } from '../screens/Forms/FormEditorScreen';
import { FormShareScreen } from '../screens/Forms/FormShareScreen';
import { FormsScreen } from '../screens/Forms/FormsScreen';
import { BatchScreen } from '../screens/Messages/BatchScreen';
import { ComposeScreen } from '../screens/Messages/ComposeScreen';
import { NeedsAttentionScreen } from '../screens/NeedsAttention/NeedsAttentionScreen';
import { PublicScheduleScreen } from '../screens/PublicSchedule/PublicScheduleScreen';
import { RegisterScreen } from '../screens/Register/RegisterScreen';
import { RevenueScreen } from '../screens/Revenue/RevenueScreen';
import { AttendanceGridScreen } from '../screens/Schedule/AttendanceGridScreen';
import { ClassEditorScreen } from '../screens/Schedule/ClassEditorScreen';
import { ClassScreen } from '../screens/Schedule/ClassScreen';
import { EnrolScreen } from '../screens/Schedule/EnrolScreen';
import { NextTermScreen } from '../screens/Schedule/NextTermScreen';
import { SessionEditorScreen } from '../screens/Schedule/SessionEditorScreen';
import { TermEditorScreen } from '../screens/Schedule/TermEditorScreen';
import { TermScreen } from '../screens/Schedule/TermScreen';
import { PasswordScreen } from '../screens/Settings/PasswordScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StudioDetailsScreen } from '../screens/Settings/StudioDetailsScreen';
import { InvitationsScreen } from '../screens/Signups/InvitationsScreen';
import { SignupRequestsScreen } from '../screens/Signups/SignupRequestsScreen';
import { WaitingListScreen } from '../screens/Signups/WaitingListScreen';
import type { Home, ScreenProps, StackParams } from './routes';

type InnerScreens = {
  [Name in Exclude<keyof StackParams, Home>]: () => ComponentType<ScreenProps<Name>>;
};

/** The screens that open over the wizard or the tabs. Each loads when first asked for. */
export const innerScreens: InnerScreens = {
  NeedsAttention: () => NeedsAttentionScreen,
  Register: () => RegisterScreen,
  Term: () => TermScreen,
  TermEditor: () => TermEditorScreen,
  NextTerm: () => NextTermScreen,
  Class: () => ClassScreen,
  ClassEditor: () => ClassEditorScreen,
  Enrol: () => EnrolScreen,
  AttendanceGrid: () => AttendanceGridScreen,
  SessionEditor: () => SessionEditorScreen,
  ClientEditor: () => ClientEditorScreen,
  Client: () => ClientScreen,
  ImportContacts: () => ImportContactsScreen,
  ScanForm: () => ScanFormScreen,
  FormEditor: () => FormEditorScreen,
  FormShare: () => FormShareScreen,
  Forms: () => FormsScreen,
  SignupRequests: () => SignupRequestsScreen,
  WaitingList: () => WaitingListScreen,
  Invitations: () => InvitationsScreen,
  Compose: () => ComposeScreen,
  Batch: () => BatchScreen,
  Connections: () => ConnectionsScreen,
  Billing: () => BillingScreen,
  Revenue: () => RevenueScreen,
  PublicSchedule: () => PublicScheduleScreen,
  Password: () => PasswordScreen,
  Settings: () => SettingsScreen,
  StudioDetails: () => StudioDetailsScreen,
};
