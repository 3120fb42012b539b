export const revenue = {
  paidIn: 'Paid in {{month}}',
  owed: 'Owed',
} as const;
