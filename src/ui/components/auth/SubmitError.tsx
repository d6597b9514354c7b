import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { isConnectionError, type ApiError } from '~/common/api/ApiError';
import { formatError } from '~/common/format/errors';
import { useErrorHaptics } from '~/ui/hooks/useErrorHaptics';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { InlineError } from '~/ui/presentation/InlineError';

/** A failed submit: shown, felt and announced. */
export function SubmitError({ error }: { error: ApiError }): ReactElement {
  const message = formatError(useLanguage(), error);
  useErrorHaptics(error);

  return <InlineError message={message} icon={isConnectionError(error) ? WifiOff : undefined} />;
}
