export { common } from './common';
export { signIn } from './sign-in';
export { shell } from './shell';
export { messages } from './messages';
export { connections } from './connections';
export { credits } from './credits';
export { billing } from './billing';
export { schedule } from './schedule';
export { terms } from './terms';
export { classes } from './classes';
export { forms } from './forms';
export { signups } from './signups';
export { register } from './register';
export { sync } from './sync';
export { today } from './today';
export { enrolment } from './enrolment';
export { onboarding } from './onboarding';
export { payments } from './payments';
<<<<<<< Updated upstream
export { clients } from './clients';
export { intake } from './intake';
export { revenue } from './revenue';
=======
export { settings } from './settings';
export { publishing } from './publishing';
>>>>>>> Stashed changes
