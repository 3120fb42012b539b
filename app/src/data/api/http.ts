import { create } from 'axios';

import { apiUrl } from '../../services/app-config';

export const http = create({ baseURL: apiUrl, timeout: 15_000 });
