import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinWithDots } from '~/common/format/text';
import { getStateCounts, type OverviewNode } from '~/features/Overview/getStateCounts';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { Icon, type IconComponent } from '~/ui/presentation/Icon';
import { IconTile } from '~/ui/presentation/IconTile';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

import { StateCounts, useStateLabels } from './StateCounts';

export interface OverviewItem extends OverviewNode {
  icon: IconComponent;
  /** Shown before the sensor count. */
  details: string[];
  onPress: () => void;
}

export function OverviewCard({ item }: { item: OverviewItem }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const counts = getStateCounts(item);
  const stateLabels = useStateLabels(counts).map(({ label }) => label);
  const details = [...item.details, t('sensorCount', { count: item.deviceCount })];
  const isDanger = counts.danger > 0;

  return (
    <Card
      gap="md"
      isDanger={isDanger}
      accessibilityLabel={[item.name, ...details, ...stateLabels].join(t('format.listSeparator'))}
      onPress={item.onPress}
    >
      <Row gap="md">
        {!isLargeText && <IconTile icon={item.icon} tone={isDanger ? 'danger' : 'accent'} />}
        <Column flex={1} gap="xxs">
          <Text variant="label">{item.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinWithDots(details)}
          </Text>
        </Column>
        <Icon icon={ChevronRight} isDirectional />
      </Row>
      {item.deviceCount > 0 && <StateCounts counts={counts} />}
    </Card>
  );
}
