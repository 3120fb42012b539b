export * from '../../../testing/arrange';
export * from '../../../testing/signups';
export * from '../../../testing/credits';
export * from '../../../testing/api-caller';
export * from './database';
export * from './test-server';
export * from './installation';
export { signUp } from '../../../testing/console-sign-in';
