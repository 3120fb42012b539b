export { common } from './common';
export { signIn } from './sign-in';
