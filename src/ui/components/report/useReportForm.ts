import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect } from 'react';

import { selectIsOnline } from '~/features/Connectivity/connectivitySlice';
import { reportRequested } from '~/features/Report/generationSlice';
import type { ReportSensor } from '~/features/Report/Report';
import {
  getFormPeriod,
  validateReportForm,
  type ReportFormErrors,
  type ReportFormValues,
} from '~/features/Report/reportForm';
import { selectClockOffsetMs } from '~/features/Sensor/sensorSlice';
import type { TabScreenProps } from '~/ui/containers/routes';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useServerNow } from '~/ui/hooks/useServerNow';
import { useServices } from '~/ui/hooks/useServices';

interface ReportFormState {
  values: ReportFormValues;
  errors: ReportFormErrors;
  /** Whether Generate was pressed and an error still blocks it. */
  isBlocked: boolean;
  now: number;
  changeValues: (changes: Partial<ReportFormValues>) => void;
  submit: () => void;
}

/** `prefilledSensorId` is the route parameter from Sensor Detail, which replaces the selection. */
export function useReportForm(
  sensors: ReportSensor[],
  prefilledSensorId: string | undefined
): ReportFormState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<TabScreenProps<'Reports'>['navigation']>();
  const { haptics } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const now = useServerNow();

  // A selected sensor can leave the user's scope while the form is open.
  const removeUnknownSensors = (values: ReportFormValues): ReportFormValues => ({
    ...values,
    sensorIds: values.sensorIds.filter(id => sensors.some(({ sensor }) => sensor.sensorId === id)),
  });

  const form = useFormik<ReportFormValues>({
    initialValues: {
      sensorIds: [],
      preset: 'week',
      customPeriod: { from: 0, to: 0 },
      includeChart: true,
      includeAlerts: true,
    },
    onSubmit: async submittedValues => {
      const submittedAt = Date.now() + clockOffsetMs;
      const values = removeUnknownSensors(submittedValues);
      if (Object.keys(validateReportForm(values, submittedAt)).length > 0) {
        haptics.playFeedback('error');
        return;
      }
      const { sensorIds, includeChart, includeAlerts } = values;
      const period = getFormPeriod(values, submittedAt);
      const options = { sensorIds, period, includeChart, includeAlerts };
      dispatch(reportRequested({ ...options, isDailyOnly: false, isFromCache: !isOnline }));
    },
  });
  const { setFieldValue } = form;

  useEffect(() => {
    if (!prefilledSensorId) return;
    void setFieldValue('sensorIds', [prefilledSensorId]);
    // Cleared, so that the same sensor can fill the form again later.
    navigation.setParams({ sensorId: undefined });
  }, [prefilledSensorId, setFieldValue, navigation]);

  const values = removeUnknownSensors(form.values);
  const errors = validateReportForm(values, now);
  const isUntouched = form.submitCount === 0 && errors.sensorIds === 'sensorsRequired';
  return {
    values,
    errors: isUntouched ? { customPeriod: errors.customPeriod } : errors,
    isBlocked: form.submitCount > 0 && Object.keys(errors).length > 0,
    now,
    changeValues: changes => void form.setValues(previous => ({ ...previous, ...changes })),
    submit: form.submitForm,
  };
}
