import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsManagerOrOwner } from '~/features/Auth/authSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Card } from '~/ui/presentation/Card';
import { ListRow } from '~/ui/presentation/ListRow';

/** Renders nothing for an operator. */
export const OverviewRow = memo(function OverviewRow(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  if (!useAppSelector(selectIsManagerOrOwner)) return null;

  return (
    <Card isList>
      <ListRow
        icon={Building2}
        iconColor="accent"
        title={t('overview')}
        onPress={() => navigation.navigate('Overview')}
      />
    </Card>
  );
});
