import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import Server from 'lucide-react-native/icons/server';
import Snowflake from 'lucide-react-native/icons/snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Room, SensorState, StateCause } from '~/features/Sensor/Sensor';
import type { IconComponent } from '~/ui/presentation/Icon';

export const STATE_ICONS: Record<SensorState, IconComponent> = {
  danger: ThermometerSun,
  caution: TriangleAlert,
  offline: WifiOff,
  normal: CircleCheck,
};

export const ROOM_ICONS: Record<Room['type'], IconComponent> = {
  cold_room: Warehouse,
  freezer: Snowflake,
  store: Package,
  pharmacy: Pill,
  server_room: Server,
  other: DoorOpen,
};

export type IconCause = Pick<NonNullable<StateCause>, 'metric' | 'direction'>;

/** Danger shows what is wrong: too warm, too cold, or the humidity. */
export function getStateIcon(state: SensorState, cause?: IconCause | null): IconComponent {
  if (state !== 'danger' || !cause) return STATE_ICONS[state];
  if (cause.metric === 'humidity') return Droplets;
  return cause.direction === 'below' ? Snowflake : ThermometerSun;
}
