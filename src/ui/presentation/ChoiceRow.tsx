import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

const INDICATORS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

export type ChoiceRole = keyof typeof INDICATORS;

interface ChoiceRowProps {
  role: ChoiceRole;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      aria-checked={isSelected}
      titleColor={isSelected ? 'accent' : 'text'}
      trailing={
        <Icon
          icon={INDICATORS[rowProps.role][isSelected ? 'checked' : 'unchecked']}
          size="lg"
          color={isSelected ? 'accent' : 'offline'}
        />
      }
      {...rowProps}
    />
  );
}
