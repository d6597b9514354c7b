import type { ReactElement } from 'react';

import { formatError } from '~/common/format/errors';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { ScreenRequest } from '~/ui/hooks/useManualRefresh';
import { LastUpdatedBanner } from '~/ui/presentation/LastUpdatedBanner';

/** Says how old the data is once a refresh has failed. */
export function RequestBanner({
  request,
}: {
  request: ScreenRequest<unknown>;
}): ReactElement | null {
  const language = useLanguage();
  if (!request.error || request.updatedAt === null) return null;
  return (
    <LastUpdatedBanner
      updatedAt={request.updatedAt}
      message={formatError(language, request.error)}
      onRetry={request.refresh}
    />
  );
}
