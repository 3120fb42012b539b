export { ApiError } from './api-error';
export { call, callAll, onCallFailed } from './call';
