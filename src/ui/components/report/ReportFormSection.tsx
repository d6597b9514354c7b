import { useFocusEffect } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatError } from '~/common/format/errors';
import { retiredSensorsSlice, selectReportSensors } from '~/features/Report/reportSensors';
import { fleetRequested, selectFleetRequest } from '~/features/Sensor/sensorSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { useRequest } from '~/ui/hooks/useRequest';
import { EmptyState } from '~/ui/presentation/EmptyState';
import { ErrorState } from '~/ui/presentation/ErrorState';
import { Skeleton } from '~/ui/presentation/Skeleton';

import { ReportForm } from './ReportForm';

const SKELETON_HEIGHTS = [68, 36, 68, 104, 48];

/** Loads the sensors to choose from, and shows the form once there are some. */
export function ReportFormSection({
  prefilledSensorId,
}: {
  prefilledSensorId?: string;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { data: fleet, error, isLoading } = useAppSelector(selectFleetRequest);
  const sensors = useAppSelector(selectReportSensors);
  const loadFleet = useCallback(() => void dispatch(fleetRequested()), [dispatch]);
  useFocusEffect(loadFleet);
  useRequest(retiredSensorsSlice);

  if (!fleet && error) {
    const message = formatError(language, error);
    return <ErrorState message={message} isRetrying={isLoading} onRetry={loadFleet} />;
  }
  if (!fleet) return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (sensors.length > 0) {
    return <ReportForm sensors={sensors} prefilledSensorId={prefilledSensorId} />;
  }
  return <EmptyState icon={Thermometer} title={t('noSensors')} message={t('noSensorsHint')} />;
}
