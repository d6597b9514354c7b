import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { registrationRequested, selectAlarmProblem } from '~/features/Alarm/deviceSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useServices } from '~/ui/hooks/useServices';
import { Banner } from '~/ui/presentation/Banner';

/** Stays for as long as an alarm would not sound on this phone. */
export function AlarmProblemBanner(): ReactElement | null {
  const { t } = useTranslation(['alarm', 'common']);
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const problem = useAppSelector(selectAlarmProblem);
  if (!problem) return null;

  const action =
    problem === 'unregistered'
      ? { label: t('common:actions.retry'), onPress: () => dispatch(registrationRequested()) }
      : { label: t('problems.openSettings'), onPress: () => pushGateway.openSettings() };

  return (
    <Banner
      tone="danger"
      icon={BellOff}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={action}
    />
  );
}
