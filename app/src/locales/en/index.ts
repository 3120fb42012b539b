export { common } from './common';
export { signIn } from './sign-in';
export { shell } from './shell';
export { credits } from './credits';
export { billing } from './billing';
export { schedule } from './schedule';
export { terms } from './terms';
export { classes } from './classes';
