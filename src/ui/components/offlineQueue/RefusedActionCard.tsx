import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlainRequest } from '~/common/api/ApiClient';
import { SPACING } from '~/common/constants/sizes';
import { formatRecentTime } from '~/common/format/dates';
import { formatError } from '~/common/format/errors';
import { joinWithDots } from '~/common/format/text';
import { getNoteBody, getResponseKind, type ResponseKind } from '~/features/Alert/alertResponses';
import {
  refusedRequestDiscarded,
  refusedRequestRetried,
} from '~/features/OfflineQueue/offlineQueueSlice';
import type { QueuedRequest } from '~/features/OfflineQueue/QueuedRequest';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { Button } from '~/ui/presentation/Button';
import { Card } from '~/ui/presentation/Card';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

function getActionKind(request: PlainRequest): ResponseKind | 'mute' | 'cancelMute' {
  return getResponseKind(request) ?? (request.method === 'delete' ? 'cancelMute' : 'mute');
}

export function RefusedActionCard({ item }: { item: QueuedRequest }): ReactElement {
  const { t } = useTranslation(['offlineQueue', 'common']);
  const language = useLanguage();
  const now = useServerNow();
  const dispatch = useAppDispatch();
  const note = getNoteBody(item.request)?.note;

  return (
    <Card gap="sm">
      <Text variant="label">{t(`title.${getActionKind(item.request)}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {joinWithDots([item.subject, formatRecentTime(language, item.queuedAt, now)])}
      </Text>
      {note && <Text selectable>{note}</Text>}
      {item.refusalCode && (
        <InlineError message={formatError(language, { code: item.refusalCode })} />
      )}
      <Row gap="sm" wrap style={styles.buttons}>
        <Button
          label={t('discard')}
          variant="dangerOutline"
          style={styles.button}
          onPress={() => dispatch(refusedRequestDiscarded(item.id))}
        />
        <Button
          label={t('common:actions.retry')}
          style={styles.button}
          onPress={() => dispatch(refusedRequestRetried(item.id))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: SPACING.sm }, button: { flexGrow: 1 } });
