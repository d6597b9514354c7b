import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { needsNote, type Alert } from '~/features/Alert/Alert';
import {
  noteEditorOpened,
  responseSubmitted,
  selectUnsavedResponse,
} from '~/features/Alert/alertResponseSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

/** The primary button is the next step: acknowledge, then add a note, then resolve. */
export function AlertResponseButtons({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alert');
  const dispatch = useAppDispatch();
  const unsaved = useAppSelector(state => selectUnsavedResponse(state, alert.id));
  const savingKind = unsaved && !unsaved.hasFailed ? unsaved.kind : null;
  const isOpen = alert.status === 'open';
  const isResolved = alert.status === 'resolved';
  const canResolve = alert.sensor.state === 'normal';
  const isNoteNext = !isOpen && (needsNote(alert) || !canResolve);

  return (
    <Column gap="sm">
      {unsaved?.hasFailed && unsaved.kind !== 'note' && (
        <InlineError message={t('detail.saveFailed')} />
      )}
      <Row gap="md" wrap>
        {isOpen && (
          <Button
            label={t('detail.acknowledge')}
            icon={Check}
            isLoading={savingKind === 'acknowledge'}
            onPress={() => dispatch(responseSubmitted({ kind: 'acknowledge', alertId: alert.id }))}
            style={styles.button}
          />
        )}
        {isNoteNext && (
          <Button
            label={t('detail.addNote')}
            icon={Plus}
            onPress={() => dispatch(noteEditorOpened(alert.id))}
            style={styles.button}
          />
        )}
        {!isResolved && (
          <Button
            label={t('detail.resolve')}
            variant={isOpen || isNoteNext ? 'secondary' : 'primary'}
            isDisabled={!canResolve}
            isLoading={savingKind === 'resolve'}
            onPress={() => dispatch(responseSubmitted({ kind: 'resolve', alertId: alert.id }))}
            style={styles.button}
          />
        )}
      </Row>
      {!isResolved && !canResolve && (
        <Text variant="barCaption" color="textSecondary" align="center">
          {t('detail.resolveUnavailable')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
