import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { selectUserRole } from '~/features/Auth/authSlice';
import { selectFilteredLocation } from '~/features/Sensor/dashboardSelectors';
import {
  customerFilterChanged,
  roomFilterChanged,
  siteFilterChanged,
} from '~/features/Sensor/dashboardSlice';
import type { Fleet } from '~/features/Sensor/Sensor';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Chip } from '~/ui/presentation/Chip';
import type { PickerOption } from '~/ui/presentation/pickerRows';
import { PickerSheet } from '~/ui/presentation/PickerSheet';
import { Row } from '~/ui/presentation/Row';

interface PickerChipProps {
  title: string;
  allLabel: string;
  selected?: { id: string; name: string };
  getOptions: () => PickerOption[];
  onSelect: (id: string | null) => void;
}

function PickerChip({ selected, getOptions, ...sheetProps }: PickerChipProps): ReactElement {
  // Null until the first press, so that a launch builds neither the sheet nor its options.
  const [isOpen, setIsOpen] = useState<boolean | null>(null);
  const label = selected?.name ?? sheetProps.allLabel;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${sheetProps.title}: ${label}`}
        isSelected={selected !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen !== null && (
        <PickerSheet
          isVisible={isOpen}
          options={getOptions()}
          selectedId={selected?.id ?? null}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}

export const LocationFilters = memo(function LocationFilters({
  fleet,
}: {
  fleet: Fleet;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectUserRole) === 'owner';
  const { customer, site, room } = useAppSelector(selectFilteredLocation);

  if (room) {
    return (
      <Chip
        label={room.name}
        accessibilityLabel={t('clearRoomFilter', { room: room.name })}
        isSelected
        trailingIcon={X}
        onPress={() => dispatch(roomFilterChanged(null))}
      />
    );
  }

  function getSiteOptions(): PickerOption[] {
    const customerNames = new Map(fleet.customers.map(({ id, name }) => [id, name]));
    return fleet.sites
      .filter(({ customerId }) => !customer || customerId === customer.id)
      .map(({ id, name, branchCode, customerId }) => ({
        id,
        label: name,
        description: branchCode,
        group: isOwner ? customerNames.get(customerId) : undefined,
      }));
  }

  return (
    <Row wrap style={styles.chips}>
      {isOwner && (
        <PickerChip
          title={t('customer')}
          allLabel={t('allCustomers')}
          selected={customer}
          getOptions={() => fleet.customers.map(({ id, name }) => ({ id, label: name }))}
          onSelect={id => dispatch(customerFilterChanged(id))}
        />
      )}
      {fleet.sites.length > 1 && (
        <PickerChip
          title={t('site')}
          allLabel={t('allSites')}
          selected={site}
          getOptions={getSiteOptions}
          onSelect={id => dispatch(siteFilterChanged(id))}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ chips: { maxWidth: '100%', columnGap: SPACING.sm } });
