export { buildBrowserAssets as setup } from './setup/server.mjs';
