import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsManagerOrOwner, selectUserRole } from '~/features/Auth/authSlice';
import { selectFleetRequest } from '~/features/Sensor/sensorSlice';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Card } from '~/ui/presentation/Card';
import { ListRow } from '~/ui/presentation/ListRow';

/** Renders nothing for an operator. */
export const OverviewRow = memo(function OverviewRow(): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  const count = useAppSelector(
    state => selectFleetRequest(state).data?.[isOwner ? 'customers' : 'sites'].length
  );
  if (!useAppSelector(selectIsManagerOrOwner)) return null;

  return (
    <Card isList>
      <ListRow
        icon={Building2}
        iconColor="accent"
        title={t('overview')}
        value={
          count ? t(isOwner ? 'common:customerCount' : 'common:siteCount', { count }) : undefined
        }
        onPress={() => navigation.navigate('Overview')}
      />
    </Card>
  );
});
