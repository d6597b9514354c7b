import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { PickerList } from './PickerList';
import type { PickerOption } from './pickerRows';

const ALL_OPTION_ID = '';

interface PickerSheetProps {
  isVisible: boolean;
  title: string;
  options: readonly PickerOption[];
  /** Adds a first option, such as "All sites", that selects `null`. */
  allLabel?: string;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onClose: () => void;
}

/** Picks one option and closes. */
export function PickerSheet({
  options,
  allLabel,
  selectedId,
  onSelect,
  ...sheetProps
}: PickerSheetProps): ReactElement {
  return (
    <BottomSheet isScrollable={false} {...sheetProps}>
      <PickerList
        role="radio"
        options={allLabel ? [{ id: ALL_OPTION_ID, label: allLabel }, ...options] : options}
        selectedIds={new Set([selectedId ?? ALL_OPTION_ID])}
        onPressOption={id => {
          onSelect(id === ALL_OPTION_ID ? null : id);
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}
