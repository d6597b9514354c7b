import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '~/common/constants/sizes';
import { selectUserRole } from '~/features/Auth/authSlice';
import type { Customer, Site } from '~/features/Sensor/Sensor';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Text } from '~/ui/presentation/Text';

interface SiteHeadingProps {
  site: Site;
  customer: Customer;
  style?: ViewStyle;
}

export const SiteHeading = memo(function SiteHeading({
  site,
  customer,
  style,
}: SiteHeadingProps): ReactElement {
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  return (
    <View style={[styles.heading, style]}>
      <Text variant="section" role="heading">
        {site.name}
      </Text>
      {isOwner && (
        <Text variant="caption" color="textSecondary">
          {customer.name}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
});
