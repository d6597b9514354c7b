import Bell from 'lucide-react-native/icons/bell';
import Siren from 'lucide-react-native/icons/siren';

import type { MuteKind } from '~/features/Mute/Mute';
import type { IconComponent } from '~/ui/presentation/Icon';

export const MUTE_KIND_ICONS: Record<MuteKind, IconComponent> = {
  alarms: Siren,
  notifications: Bell,
};
