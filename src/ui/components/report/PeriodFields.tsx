import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '~/features/History/History';
import { PERIOD_PRESETS, type PeriodPreset } from '~/features/Report/reportForm';
import { isHourly } from '~/features/Report/reportLimits';
import { DateTimeField } from '~/ui/components/DateTimeField';
import { useFontScale } from '~/ui/hooks/useFontScale';
import { ChipGroup } from '~/ui/presentation/ChipGroup';
import { Column } from '~/ui/presentation/Column';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

/** At the default text size. Two short fields share a line from a screen width of 360 points. */
const MIN_FIELD_WIDTHS = { withoutYear: 156, withYear: 200 };

interface PeriodFieldsProps {
  preset: PeriodPreset;
  period: Period;
  now: number;
  error?: string;
  onChange: (preset: PeriodPreset, customPeriod: Period) => void;
}

export function PeriodFields({
  preset,
  period,
  now,
  error,
  onChange,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const minWidth = MIN_FIELD_WIDTHS[isSameYear(period.from, now) ? 'withoutYear' : 'withYear'];
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useFontScale() };
  return (
    <Column gap="sm">
      <ChipGroup
        label={t('form.period')}
        options={PERIOD_PRESETS.map(value => ({ value, label: t(`presets.${value}`) }))}
        value={preset}
        onChange={value => onChange(value, period)}
      />
      <Row gap="sm" align="flex-start" wrap>
        {(['from', 'to'] as const).map(end => (
          <Column key={end} style={fieldStyle}>
            <DateTimeField
              label={t(`common:${end}`)}
              value={new Date(period[end])}
              maximumDate={new Date(now)}
              onChange={date => onChange('custom', { ...period, [end]: date.getTime() })}
            />
          </Column>
        ))}
      </Row>
      {error && <InlineError message={error} />}
      {!error && isHourly(period) && (
        <Text variant="caption" color="textSecondary">
          {t('form.hourlyHint')}
        </Text>
      )}
    </Column>
  );
}
