import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { MINUTE_MS } from '~/common/constants/time';
import type { EvaluatedSensor } from '~/features/Sensor/dashboardRows';
import { getSubscriptionStatus } from '~/features/Subscription/getSubscriptionStatus';

import { RoomHeading } from './RoomHeading';
import { SensorCard } from './SensorCard';
import { SiteHeading } from './SiteHeading';

interface SensorRowProps {
  row: EvaluatedSensor;
  hasSiteHeading: boolean;
  hasRoomHeading: boolean;
  /** Epoch milliseconds on the server's clock. */
  now: number;
  /** yyyy-MM-dd. */
  today: string;
  /** While true, a recycled row keeps its previous content. Only for a row out of view. */
  isDeferred: boolean;
  onPress: (sensorId: string) => void;
}

/** Headings are part of a sensor's row. With one row type, a filter recycles every mounted card. */
export const SensorRow = memo(
  function SensorRow({
    row: { customer, site, room, sensor, state },
    hasSiteHeading,
    hasRoomHeading,
    now,
    today,
    onPress,
  }: SensorRowProps): ReactElement {
    const { lastReadingAt, subscriptionEndDate } = sensor;
    return (
      <>
        {hasSiteHeading && <SiteHeading site={site} customer={customer} style={styles.site} />}
        {hasRoomHeading && <RoomHeading room={room} />}
        <SensorCard
          sensor={sensor}
          state={state}
          ageMin={lastReadingAt ? Math.floor((now - Date.parse(lastReadingAt)) / MINUTE_MS) : null}
          subscriptionStatus={getSubscriptionStatus(subscriptionEndDate, today)}
          onPress={onPress}
        />
      </>
    );
  },
  (_, { isDeferred }) => isDeferred
);

const styles = StyleSheet.create({ site: { marginTop: SPACING.sm } });
