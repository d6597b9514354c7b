import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '~/common/constants/time';
import { formatDuration } from '~/common/format/durations';
import {
  formatHumidityLimit,
  formatHumidityRange,
  formatTemperatureRange,
} from '~/common/format/numbers';
import { useLanguage } from '~/ui/hooks/useLanguage';
import type { SensorView } from '~/ui/hooks/useSensorDetail';
import { Card } from '~/ui/presentation/Card';
import { Divider } from '~/ui/presentation/Divider';
import { ListRow } from '~/ui/presentation/ListRow';
import { SectionHeader } from '~/ui/presentation/SectionHeader';

export function DeviceSection({ sensor, detail }: SensorView): ReactElement {
  const { t } = useTranslation('sensor');
  const language = useLanguage();
  const { humMin, humMax } = sensor;

  function describeHumidityLimits(): string {
    if (humMin !== null && humMax !== null) return formatHumidityRange(language, humMin, humMax);
    if (humMin !== null) return t('atLeast', { limit: formatHumidityLimit(language, humMin) });
    if (humMax !== null) return t('atMost', { limit: formatHumidityLimit(language, humMax) });
    return t('notSet');
  }

  const alarmDelayMs = (detail?.alarmDelayMin ?? 0) * MINUTE_MS;
  const rows = [
    ['temperatureLimits', formatTemperatureRange(language, sensor.tempMin, sensor.tempMax)],
    ['humidityLimits', describeHumidityLimits()],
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
