import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '~/common/format/dates';
import type { MuteKind } from '~/features/Mute/Mute';
import {
  getPresetPeriod,
  MAX_MUTE_DAYS,
  MUTE_PRESETS,
  validateMutePeriod,
  type MutePeriod,
  type MutePreset,
} from '~/features/Mute/mutePeriod';
import { muteFormClosed, muteRequested, selectMuteForm } from '~/features/Mute/muteSlice';
import { DateTimeField } from '~/ui/components/DateTimeField';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { BottomSheet } from '~/ui/presentation/BottomSheet';
import { Button } from '~/ui/presentation/Button';
import { Card } from '~/ui/presentation/Card';
import { ChipGroup } from '~/ui/presentation/ChipGroup';
import { Icon } from '~/ui/presentation/Icon';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

type Choice = MutePreset | 'custom';

const CHOICES: Choice[] = [...MUTE_PRESETS, 'custom'];

const DEFAULT_CUSTOM_HOURS = 2;

export function MuteDurationSheet({ kind, now }: { kind: MuteKind; now: Date }): ReactElement {
  const { t } = useTranslation(['mute', 'common']);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { isSaving, hasSaveFailed } = useAppSelector(selectMuteForm);
  const [choice, setChoice] = useState<Choice>('today');
  const [period, setPeriod] = useState<MutePeriod>(() => {
    const from = startOfMinute(now);
    return { from, until: addHours(from, DEFAULT_CUSTOM_HOURS) };
  });
  const periodError = choice === 'custom' ? validateMutePeriod(period, now) : null;

  const footer = (
    <>
      {periodError && (
        <InlineError message={t(`errors.${periodError}`, { maxDays: MAX_MUTE_DAYS })} />
      )}
      {hasSaveFailed && <InlineError message={t('errors.notSaved')} />}
      <Button
        label={t(`kinds.${kind}.switch`)}
        isLoading={isSaving}
        isDisabled={periodError !== null}
        onPress={() =>
          dispatch(muteRequested({ kind, duration: choice === 'custom' ? period : choice }))
        }
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(`kinds.${kind}.switch`)}
      onClose={() => dispatch(muteFormClosed())}
      footer={footer}
    >
      <Text color={kind === 'alarms' ? 'caution' : 'textSecondary'}>
        {t(`kinds.${kind}.consequence`)}
      </Text>
      <ChipGroup
        label={t('durationLabel')}
        options={CHOICES.map(value => ({ value, label: t(`durations.${value}`) }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' ? (
        <>
          <DateTimeField
            isInSheet
            label={t('common:from')}
            value={period.from}
            minimumDate={startOfMinute(now)}
            onChange={from => setPeriod({ ...period, from })}
          />
          <DateTimeField
            isInSheet
            label={t('common:to')}
            value={period.until}
            minimumDate={period.from}
            onChange={until => setPeriod({ ...period, until })}
          />
        </>
      ) : (
        <Card>
          <Row gap="md">
            <Icon icon={CalendarClock} />
            <Text variant="label" aria-live="polite" style={styles.until}>
              {t('until', {
                time: formatDateTime(language, getPresetPeriod(choice, now).until, now),
              })}
            </Text>
          </Row>
        </Card>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ until: { flex: 1 } });
