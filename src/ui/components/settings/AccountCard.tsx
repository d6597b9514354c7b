import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
      <Row gap="md" align="flex-start">
        {!isLargeText && <IconTile icon={UserRound} />}
        <Column flex={1} gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="label" style={styles.name}>
              {user.displayName}
            </Text>
            <Badge tone="accent" label={t(`role.${user.role}`)} />
          </Row>
          <Text variant="barCaption" color="textSecondary">
            {user.email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
