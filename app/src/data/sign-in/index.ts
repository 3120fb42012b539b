export { useNow, useToday } from './clock';
export {
  forgetAccount,
  registerUnsentWork,
  restoreSignIn,
  signOut,
  completeSignIn,
} from './lifecycle';
export { useMoney } from './money';
export { currentAccountId, useAccountId, useSignInStore, useStudio } from './store';
