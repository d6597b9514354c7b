import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '~/common/constants/sizes';
import { Icon, type IconComponent } from '~/ui/presentation/Icon';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';
import { Touchable } from '~/ui/presentation/Touchable';

import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Dashboard: LayoutGrid,
  Alerts: Bell,
  Reports: FileText,
  Subscriptions: BadgeCheck,
  Settings,
};

const MAX_BADGE_COUNT = 99;

interface TabItemProps {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabItem({ name, badgeCount, isSelected, onPress }: TabItemProps): ReactElement {
  const { t } = useTranslation('navigation');
  const title = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={badgeCount > 0 ? t('tabWithBadge', { title, badge: badgeCount }) : title}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} size="lg" color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text variant="micro" weight="bold" align="center">
                {Math.min(badgeCount, MAX_BADGE_COUNT)}
                {badgeCount > MAX_BADGE_COUNT && '+'}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Text variant="micro" color={color} align="center" numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Sizes each tab by its label: equal widths would truncate "Subscriptions" on a small phone. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function selectTab(key: string, name: string): void {
    // Lists listen to this event to scroll to their top.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabItem
          key={key}
          name={name as TabName}
          badgeCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
          isSelected={index === state.index}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.bar },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
  },
  // Wider than the icon, which would otherwise limit the badge's width.
  badgeAnchor: { position: 'absolute', top: -4, start: 14, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dangerFilled,
  },
});
