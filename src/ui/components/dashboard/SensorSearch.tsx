import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { searchQueryChanged, selectDashboardFilters } from '~/features/Sensor/dashboardSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { SearchField } from '~/ui/presentation/SearchField';

export function SensorSearch(): ReactElement {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  const query = useAppSelector(state => selectDashboardFilters(state).query);
  return (
    <SearchField
      autoFocus
      placeholder={t('searchPlaceholder')}
      value={query}
      onChangeText={text => dispatch(searchQueryChanged(text))}
    />
  );
}
