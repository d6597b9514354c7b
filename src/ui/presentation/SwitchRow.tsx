import type { ReactElement } from 'react';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} isDisabled={isDisabled} />}
      {...rowProps}
    />
  );
}
