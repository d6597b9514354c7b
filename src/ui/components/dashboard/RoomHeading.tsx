import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { Room } from '~/features/Sensor/Sensor';
import { Tag } from '~/ui/presentation/Tag';

import { ROOM_ICONS } from '../sensorIcons';

export const RoomHeading = memo(function RoomHeading({ room }: { room: Room }): ReactElement {
  return (
    <Tag
      accessible
      role="heading"
      icon={ROOM_ICONS[room.type]}
      label={room.name}
      style={styles.heading}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
