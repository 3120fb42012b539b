import type { Kysely, Selectable } from 'kysely';

import type { AccountTables } from './accounts';
import type { AlertTables } from './alerts';
import type { AssistantTables } from './assistants';
import type { BookingTables } from './bookings';
import type { ClientPageTables } from './client-pages';
import type { ClientTables } from './clients';
import type { CreditTables } from './credits';
import type { ListingTables } from './listing';
import type { MessageTables } from './messages';
import type { MoneyTables } from './money';
import type { ScheduleTables } from './schedule';
import type { SeatTables } from './seats';
import type { SignupTables } from './signups';

export interface Tables
  extends
    AccountTables,
    AlertTables,
    AssistantTables,
    ListingTables,
    MessageTables,
    MoneyTables,
    BookingTables,
    ClientPageTables,
    ClientTables,
    CreditTables,
    ScheduleTables,
    SeatTables,
    SignupTables {}

export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

type ColumnsHolding<Value> = {
  [Table in keyof Tables]: {
    [Column in keyof Row<Table>]: NonNullable<Row<Table>[Column]> extends Value ? Column : never;
  }[keyof Row<Table>];
}[keyof Tables];

/** Results are decoded by column name. The type makes a missing entry a compile error. */
export const encodedColumns: Record<ColumnsHolding<boolean>, 'flag'> &
  Record<ColumnsHolding<object>, 'json'> = {
  answers: 'json',
  audience: 'json',
  by_client: 'flag',
  email_opt_in: 'flag',
  ended: 'flag',
  exclusion_dates: 'json',
  fields: 'json',
  generated: 'flag',
  had_email_opt_in: 'flag',
  had_sms_opt_in: 'flag',
  had_whatsapp_opt_in: 'flag',
  in_draft: 'flag',
  listed: 'flag',
  lost_session: 'flag',
  onboarded: 'flag',
  pending_opt_ins: 'json',
  present: 'flag',
  public_enabled: 'flag',
  relocated: 'flag',
  revoked: 'flag',
  scopes: 'json',
  sms_opt_in: 'flag',
  tags: 'json',
  was_full: 'flag',
  whatsapp_opt_in: 'flag',
};
