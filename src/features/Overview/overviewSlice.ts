import { createRequestSlice } from '~/common/api/createRequestSlice';

import type { CustomerOverview } from './overviewApi';

export const overviewSlice = createRequestSlice<'overview', CustomerOverview[]>('overview');
