// Every screen and tab, exported under its route name.

// Getting started
export { OnboardingScreen as Onboarding } from '../screens/Onboarding/OnboardingScreen';
export { SignInScreen as SignIn } from '../screens/SignIn/SignInScreen';

// Today and the register
export { NeedsAttentionScreen as NeedsAttention } from '../screens/NeedsAttention/NeedsAttentionScreen';
export { RegisterScreen as Register } from '../screens/Register/RegisterScreen';
export { TodayScreen as Today } from '../screens/Today/TodayScreen';

// Schedule
export { ScheduleScreen as Schedule } from '../screens/Schedule/ScheduleScreen';
export { TermScreen as Term } from '../screens/Schedule/TermScreen';
export { TermEditorScreen as TermEditor } from '../screens/Schedule/TermEditorScreen';
export { NextTermScreen as NextTerm } from '../screens/Schedule/NextTermScreen';
export { ClassScreen as Class } from '../screens/Schedule/ClassScreen';
export { ClassEditorScreen as ClassEditor } from '../screens/Schedule/ClassEditorScreen';
export { EnrolScreen as Enrol } from '../screens/Schedule/EnrolScreen';
export { AttendanceGridScreen as AttendanceGrid } from '../screens/Schedule/AttendanceGridScreen';
export { SessionEditorScreen as SessionEditor } from '../screens/Schedule/SessionEditorScreen';

// Clients
export { ClientEditorScreen as ClientEditor } from '../screens/Clients/ClientEditorScreen';
export { ClientScreen as Client } from '../screens/Clients/ClientScreen';
export { ClientsScreen as Clients } from '../screens/Clients/ClientsScreen';
export { ImportContactsScreen as ImportContacts } from '../screens/Clients/ImportContactsScreen';
export { ScanFormScreen as ScanForm } from '../screens/Clients/ScanFormScreen';

// Forms and the public schedule
export { FormEditorScreen as FormEditor } from '../screens/Forms/FormEditorScreen';
export { FormShareScreen as FormShare } from '../screens/Forms/FormShareScreen';
export { FormsScreen as Forms } from '../screens/Forms/FormsScreen';
export { SignupRequestsScreen as SignupRequests } from '../screens/Signups/SignupRequestsScreen';

// Messages
export { MessagesScreen as Messages } from '../screens/Messages/MessagesScreen';
export { ComposeScreen as Compose } from '../screens/Messages/ComposeScreen';
export { BatchScreen as Batch } from '../screens/Messages/BatchScreen';
export { ConnectionsScreen as Connections } from '../screens/Connections/ConnectionsScreen';

// Money
export { BillingScreen as Billing } from '../screens/Billing/BillingScreen';
export { RevenueScreen as Revenue } from '../screens/Revenue/RevenueScreen';

// Settings
export { PublicScheduleScreen as PublicSchedule } from '../screens/PublicSchedule/PublicScheduleScreen';
export { PasswordScreen as Password } from '../screens/Settings/PasswordScreen';
export { SettingsScreen as Settings } from '../screens/Settings/SettingsScreen';
export { StudioDetailsScreen as StudioDetails } from '../screens/Settings/StudioDetailsScreen';
