/** The key of each scope's wording. A colon would read as an i18next namespace. */
export const SCOPE_KEYS = {
  read: 'read',
  'classes:write': 'classes',
  'messages:send': 'messages',
} as const;
