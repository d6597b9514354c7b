import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validateCustomPeriod } from '~/features/History/chartRange';
import { MAX_PERIOD_DAYS, type Period } from '~/features/History/History';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { BottomSheet } from '~/ui/presentation/BottomSheet';
import { Button } from '~/ui/presentation/Button';

import { DateTimeField } from '../DateTimeField';

interface CustomRangeSheetProps {
  initialPeriod: Period;
  onApply: (period: Period) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  initialPeriod,
  onApply,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation(['sensor', 'common']);
  const now = useServerNow();
  const [period, setPeriod] = useState(initialPeriod);
  const problem = validateCustomPeriod(period, now);
  const error = problem ? t(`range.${problem}`, { maxDays: MAX_PERIOD_DAYS }) : undefined;
  const invalidBound = problem === 'startsInFuture' ? 'from' : 'to';

  return (
    <BottomSheet
      isVisible
      title={t('range.customTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('range.apply')}
          isDisabled={problem !== null}
          onPress={() => onApply(period)}
        />
      }
    >
      {(['from', 'to'] as const).map(bound => (
        <DateTimeField
          key={bound}
          isInSheet
          label={t(`common:${bound}`)}
          value={new Date(period[bound])}
          maximumDate={new Date(now)}
          error={bound === invalidBound ? error : undefined}
          onChange={date => setPeriod({ ...period, [bound]: date.getTime() })}
        />
      ))}
    </BottomSheet>
  );
}
