import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '~/common/format/dates';
import { joinWithDots } from '~/common/format/text';
import type { ReportSensor } from '~/features/Report/Report';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { MultiPickerSheet } from '~/ui/presentation/MultiPickerSheet';
import type { PickerOption } from '~/ui/presentation/pickerRows';
import { SelectField } from '~/ui/presentation/SelectField';

const MAX_LISTED_NAME_COUNT = 2;

interface SensorsFieldProps {
  sensors: ReportSensor[];
  selectedIds: string[];
  error?: string;
  onChange: (sensorIds: string[]) => void;
}

export function SensorsField({
  sensors,
  selectedIds,
  error,
  onChange,
}: SensorsFieldProps): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const options = useMemo(() => {
    const hasSeveralCustomers = new Set(sensors.map(({ customer }) => customer.id)).size > 1;
    return sensors.map(({ sensor, customer, site, room, retiredAt }): PickerOption => ({
      id: sensor.sensorId,
      label: sensor.name,
      description: retiredAt
        ? t('common:retiredOn', { date: formatDate(language, retiredAt) })
        : undefined,
      group: joinWithDots([hasSeveralCustomers && customer.name, site.name, room.name]),
    }));
  }, [sensors, language, t]);

  const listedNames = selectedIds
    .slice(0, MAX_LISTED_NAME_COUNT)
    .flatMap(id => options.find(option => option.id === id)?.label ?? []);
  const names = listedNames.join(t('common:format.listSeparator'));
  const countText = t('common:sensorCount', { count: selectedIds.length });

  return (
    <>
      <SelectField
        label={t('form.sensors')}
        placeholder={t('form.chooseSensors')}
        value={
          selectedIds.length > listedNames.length
            ? t('form.moreSensors', { countText, names })
            : names
        }
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <MultiPickerSheet
        isVisible={isSheetVisible}
        title={t('form.chooseSensors')}
        options={options}
        selectedIds={selectedIds}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
