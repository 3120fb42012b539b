export * from './colours';

export * from './contracts/accounts';
export * from './contracts/attendance';
export * from './contracts/bookings';
export * from './contracts/classes';
export * from './contracts/clients';
export * from './contracts/endpoint';
export * as field from './contracts/fields';
export type { PageQuery, TypedMoney } from './contracts/fields';
export * from './contracts/forms';
export * from './contracts/packs';
export * from './contracts/payments';
export * from './contracts/receipts';
export * from './contracts/scan';
export * from './contracts/sessions';
export * as shape from './contracts/shapes';
export type { ErrorDetail, Page } from './contracts/shapes';
export * from './contracts/terms';

export * from './rules/calendar';
export * from './rules/charges';
export * from './rules/coverage';
export * from './rules/money';
export * from './rules/occurrences';
export * from './rules/packs';
export * from './rules/phones';
export * from './rules/search';
