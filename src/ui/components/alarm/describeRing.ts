import type { TFunction } from 'i18next';
import Droplets from 'lucide-react-native/icons/droplets';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { formatRecentTime } from '~/common/format/dates';
import {
  formatHumidityLimit,
  formatPercent,
  formatTemperature,
  formatTemperatureLimit,
} from '~/common/format/numbers';
import type { AlertPushData } from '~/common/services/PushGateway';
import type { Language } from '~/common/translations/languages';
import type { IconComponent } from '~/ui/presentation/Icon';

const CONDITION_ICONS = {
  tooWarm: ThermometerSun,
  tooCold: ThermometerSnowflake,
  tooHumid: Droplets,
  tooDry: Droplets,
  offline: WifiOff,
  humidityMissing: Droplets,
};

export interface RingDescription {
  icon: IconComponent;
  headline: string;
  /** Null for a sensor that is not reporting, as is `limit`. */
  value: string | null;
  limit: string | null;
  period: string;
}

function getCondition(ring: AlertPushData): keyof typeof CONDITION_ICONS {
  const isHumidity = ring.metric === 'humidity';
  if (ring.severity === 'offline') return isHumidity ? 'humidityMissing' : 'offline';
  if (ring.direction === 'below') return isHumidity ? 'tooDry' : 'tooCold';
  return isHumidity ? 'tooHumid' : 'tooWarm';
}

export function describeRing(
  t: TFunction<'alarm'>,
  language: Language,
  ring: AlertPushData
): RingDescription {
  const { value, threshold, direction, endedAt } = ring;
  const [formatValue, formatLimit] =
    ring.metric === 'humidity'
      ? [formatPercent, formatHumidityLimit]
      : [formatTemperature, formatTemperatureLimit];
  const formatTime = (time: string): string => formatRecentTime(language, time, ring.sentAt);
  const condition = getCondition(ring);

  return {
    icon: CONDITION_ICONS[condition],
    headline: t(`ringing.${endedAt ? 'ended' : 'ongoing'}.${condition}`),
    value: value === null ? null : formatValue(language, value),
    limit:
      threshold === null || direction === null
        ? null
        : t(`ringing.${direction}`, { limit: formatLimit(language, threshold) }),
    period: endedAt
      ? t('ringing.period', { from: formatTime(ring.startedAt), to: formatTime(endedAt) })
      : t('ringing.since', { time: formatTime(ring.startedAt) }),
  };
}
