import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionUser } from '~/features/Auth/Session';
import { useIsLargeText } from '~/ui/hooks/useIsLargeText';
import { Badge } from '~/ui/presentation/Badge';
import { Card } from '~/ui/presentation/Card';
import { Column } from '~/ui/presentation/Column';
import { IconTile } from '~/ui/presentation/IconTile';
import { Row } from '~/ui/presentation/Row';
import { Text } from '~/ui/presentation/Text';

export function AccountCard({ user }: { user: SessionUser }): ReactElement {
  const { t } = useTranslation('settings');
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="lg">
        {!isLargeText && <IconTile icon={UserRound} isLarge />}
        <Column flex={1} gap="xs">
          <Column>
            <Text variant="section">{user.displayName}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
          </Column>
          <Row>
            <Badge tone="accent" label={t(`role.${user.role}`)} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
