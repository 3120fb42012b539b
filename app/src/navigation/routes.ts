import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Audience, Channel } from '@studio/core';

export type TabParams = Record<'Today' | 'Schedule' | 'Clients' | 'Messages', undefined>;

/** The screen at the bottom of the stack. */
export type Home = 'SignIn' | 'Onboarding' | 'Tabs';

interface Routes {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Register: { sessionId: string };
  NeedsAttention: undefined;

  Term: { termId: string };
  TermEditor: { termId?: string } | undefined;
  NextTerm: { termId: string };
  Class: { classId: string };
  ClassEditor: { termId?: string; classId?: string } | undefined;
  Enrol: { classId: string };
  AttendanceGrid: { classId: string };
  SessionEditor: { sessionId: string };

  Client: { clientId: string };
  ClientEditor: { clientId?: string } | undefined;
  ImportContacts: undefined;
  ScanForm: undefined;

  Forms: undefined;
  FormEditor: { formId?: string; readyMade?: boolean; sendToClientId?: string } | undefined;
  FormShare: { formId: string };
  SignupRequests: undefined;
  WaitingList: { classId: string };
  Invitations: { termId: string };
  PublicSchedule: undefined;

  Compose:
    { audience?: Audience; channel?: Channel; body?: string; resend_of?: string } | undefined;
  Batch: { batchId: string };

  Revenue: undefined;
  Billing: undefined;
  Connections: undefined;
  Settings: undefined;
  StudioDetails: undefined;
  Password: undefined;
}

/** React Navigation needs a mapped type here; an interface has no index signature. */
export type StackParams = Pick<Routes, keyof Routes>;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
