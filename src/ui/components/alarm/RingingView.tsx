import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { listAlertRings, sortByUrgency, type Ring } from '~/features/Alarm/Ring';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { AlarmLayout } from '~/ui/layouts/AlarmLayout';
import { Column } from '~/ui/presentation/Column';
import { Text } from '~/ui/presentation/Text';

import { describeRing } from './describeRing';
import { OtherRings } from './OtherRings';

interface RingingViewProps {
  /** At least one. A test is shown only while no real alarm rings. */
  rings: Ring[];
  onOpen: () => void;
}

export function RingingView({ rings, onOpen }: RingingViewProps): ReactElement {
  const { t } = useTranslation('alarm');
  const language = useLanguage();
  const [ring, ...otherRings] = sortByUrgency(listAlertRings(rings));

  // The keyboard would cover the button.
  useEffect(() => Keyboard.dismiss(), []);

  if (!ring) {
    return (
      <AlarmLayout icon={BellRing} buttonLabel={t('ringing.stopTest')} onPress={onOpen}>
        <Column gap="sm">
          <Text variant="title" align="center" role="heading">
            {t('ringing.testTitle')}
          </Text>
          <Text variant="label" weight="regular" align="center">
            {t('ringing.testMessage')}
          </Text>
        </Column>
      </AlarmLayout>
    );
  }

  const { icon, headline, value, limit, period } = describeRing(language, ring);
  const hasOthers = otherRings.length > 0;
  return (
    <AlarmLayout
      icon={icon}
      isCrowded={hasOthers}
      buttonLabel={
        hasOthers
          ? t('ringing.openAlerts', { alertCount: otherRings.length + 1 })
          : t('ringing.openAlert')
      }
      onPress={onOpen}
    >
      <Column gap="xs" accessible aria-live="assertive">
        <Text variant="title" align="center" role="heading">
          {headline}
        </Text>
        {value && (
          <Text variant="hero" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
        <Text align="center">{period}</Text>
        {limit && (
          <Text variant="section" align="center">
            {limit}
          </Text>
        )}
      </Column>
      <Column gap="xxs" accessible>
        <Text variant="headline" weight="bold" align="center">
          {ring.sensorName}
        </Text>
        <Text variant="label" align="center">
          {ring.roomName}
        </Text>
        <Text align="center">{ring.siteName}</Text>
      </Column>
      {hasOthers && <OtherRings rings={otherRings} />}
    </AlarmLayout>
  );
}
