import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '~/features/Connectivity/connectivitySlice';
import { MAX_PERIOD_DAYS } from '~/features/History/History';
import type { ReportSensor } from '~/features/Report/Report';
import { getFormPeriod } from '~/features/Report/reportForm';
import { MAX_SENSOR_COUNT } from '~/features/Report/reportLimits';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Banner } from '~/ui/presentation/Banner';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Divider } from '~/ui/presentation/Divider';
import { InlineError } from '~/ui/presentation/InlineError';
import { SwitchRow } from '~/ui/presentation/SwitchRow';

import { GenerationControls } from './GenerationControls';
import { PeriodFields } from './PeriodFields';
import { SensorsField } from './SensorsField';
import { useReportForm } from './useReportForm';

const LIMITS = { maxPeriodDays: MAX_PERIOD_DAYS, maxSensorCount: MAX_SENSOR_COUNT };

interface ReportFormProps {
  sensors: ReportSensor[];
  prefilledSensorId?: string;
}

export function ReportForm({ sensors, prefilledSensorId }: ReportFormProps): ReactElement {
  const { t } = useTranslation('report');
  const isOnline = useAppSelector(selectIsOnline);
  const { values, errors, isBlocked, now, changeValues, submit } = useReportForm(
    sensors,
    prefilledSensorId
  );

  return (
    <Column gap="md">
      {!isOnline && (
        <Banner
          tone="caution"
          icon={CloudOff}
          title={t('form.offlineTitle')}
          message={t('form.offlineMessage')}
        />
      )}
      <SensorsField
        sensors={sensors}
        selectedIds={values.sensorIds}
        error={errors.sensorIds && t(`validation.${errors.sensorIds}`, LIMITS)}
        onChange={sensorIds => changeValues({ sensorIds })}
      />
      <PeriodFields
        preset={values.preset}
        period={getFormPeriod(values, now)}
        now={now}
        error={errors.customPeriod && t(`validation.${errors.customPeriod}`, LIMITS)}
        onChange={(preset, customPeriod) => changeValues({ preset, customPeriod })}
      />
      <Card isList>
        <SwitchRow
          title={t('form.includeChart')}
          value={values.includeChart}
          onValueChange={includeChart => changeValues({ includeChart })}
        />
        <Divider />
        <SwitchRow
          title={t('form.includeAlerts')}
          value={values.includeAlerts}
          onValueChange={includeAlerts => changeValues({ includeAlerts })}
        />
      </Card>
      {/* On a small phone the field with the error is out of view. */}
      {isBlocked && (
        <InlineError message={t(errors.sensorIds ? 'form.checkSensors' : 'form.checkPeriod')} />
      )}
      <GenerationControls onGenerate={submit} />
    </Column>
  );
}
