export { useNow, useToday } from './clock';
export {
  forgetAccount,
  registerUnsentWork,
  restoreSession,
  signOut,
  startSession,
} from './lifecycle';
export { useMoney } from './money';
export { currentAccountId, useAccountId, useSessionStore, useStudio } from './store';
