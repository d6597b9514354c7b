import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '~/common/constants/sizes';
import { selectUserRole } from '~/features/Auth/authSlice';
import type { Customer, Site } from '~/features/Sensor/Sensor';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Column } from '~/ui/presentation/Column';
import { Text } from '~/ui/presentation/Text';

interface SiteHeadingProps {
  site: Site;
  customer: Customer;
}

export const SiteHeading = memo(function SiteHeading({
  site,
  customer,
}: SiteHeadingProps): ReactElement {
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  return (
    <Column justify="center" style={styles.heading}>
      <Text variant="section" role="heading">
        {site.name}
      </Text>
      {isOwner && (
        <Text variant="caption" color="textSecondary">
          {customer.name}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
});
