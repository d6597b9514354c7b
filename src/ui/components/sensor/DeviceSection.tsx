import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '~/common/constants/time';
import { formatDuration } from '~/common/format/durations';
import { formatLimits } from '~/features/History/formatMetric';
import { getMetricLimits } from '~/features/History/limits';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { SensorView } from '~/ui/hooks/useSensorDetail';
import { Card } from '~/ui/presentation/Card';
import { Divider } from '~/ui/presentation/Divider';
import { ListRow } from '~/ui/presentation/ListRow';
import { SectionHeader } from '~/ui/presentation/SectionHeader';

export function DeviceSection({ sensor, detail }: SensorView): ReactElement {
  const { t } = useTranslation('sensor');
  const language = useLanguage();

  const alarmDelayMs = (detail?.alarmDelayMin ?? 0) * MINUTE_MS;
  const rows = [
    [
      'temperatureLimits',
      formatLimits(language, 'temperature', getMetricLimits(sensor, 'temperature')),
    ],
    ['humidityLimits', formatLimits(language, 'humidity', getMetricLimits(sensor, 'humidity'))],
    ['offlineAfter', formatDuration(language, sensor.offlineAfterMin * MINUTE_MS)],
    ['alarmDelay', alarmDelayMs > 0 ? formatDuration(language, alarmDelayMs) : ''],
    ['imei', sensor.imei],
    ['model', sensor.model],
  ] as const;

  return (
    <>
      <SectionHeader title={t('device.title')} />
      <Card isList>
        {rows
          .filter(([, value]) => value !== '')
          .map(([key, value], index) => (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow title={t(`device.${key}`)} value={value} />
            </Fragment>
          ))}
      </Card>
    </>
  );
}
