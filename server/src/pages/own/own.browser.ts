import { followChanges } from '../schedule/browser/stream';

const page = location.pathname.split('/').slice(0, 3).join('/');

followChanges((version) => `${page}/events?since=${version}`);
