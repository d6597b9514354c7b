import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_SEVERITIES, ALERT_STATUSES } from '~/features/Alert/Alert';
import { selectOpenAlertCount } from '~/features/Alert/alertSelectors';
import { alertFilterChanged, selectAlertFilter } from '~/features/Alert/alertSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { ChipGroup } from '~/ui/presentation/ChipGroup';
import { SegmentedControl } from '~/ui/presentation/SegmentedControl';

export function AlertFilters(): ReactElement {
  const { t } = useTranslation(['alert', 'common']);
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectAlertFilter);
  const openCount = useAppSelector(selectOpenAlertCount);

  return (
    <>
      <SegmentedControl
        label={t('statusFilter')}
        options={ALERT_STATUSES.map(value => ({
          value,
          label:
            value === 'open' && openCount > 0
              ? t('openWithCount', { openCount })
              : t(`status.${value}`),
        }))}
        value={filter.status}
        onChange={status => dispatch(alertFilterChanged({ ...filter, status }))}
      />
      <ChipGroup
        label={t('severityFilter')}
        options={[
          { value: undefined, label: t('common:all') },
          ...ALERT_SEVERITIES.map(value => ({ value, label: t(`severity.${value}`) })),
        ]}
        value={filter.severity}
        onChange={severity => dispatch(alertFilterChanged({ ...filter, severity }))}
      />
    </>
  );
}
