export * from '../../../e2e/support/arrange';
export * from '../../../e2e/support/signups';
export * from '../../../e2e/support/credits';
export * from '../../../scripts/api-caller';
export * from './database';
export * from './test-server';
export * from './installation';
export { signUp } from '../../../bench/harness/server';
