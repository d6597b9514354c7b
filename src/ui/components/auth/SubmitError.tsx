import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isConnectionError, type ApiError } from '~/common/api/ApiError';
import { formatError } from '~/common/format/errors';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServices } from '~/ui/hooks/useServices';
import { InlineError } from '~/ui/presentation/InlineError';

/** A failed submit: shown, felt and announced. */
export function SubmitError({ error }: { error: ApiError }): ReactElement {
  const { haptics } = useServices();
  const message = formatError(useLanguage(), error);

  useEffect(() => haptics.playFeedback('error'), [haptics, error]);
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return <InlineError message={message} icon={isConnectionError(error) ? WifiOff : undefined} />;
}
