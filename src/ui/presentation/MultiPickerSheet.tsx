import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { PickerList } from './PickerList';
import type { PickerOption } from './pickerRows';

interface MultiPickerSheetProps {
  isVisible: boolean;
  title: string;
  options: readonly PickerOption[];
  selectedIds: readonly string[];
  /** Called on each toggle, so closing the sheet in any way keeps the selection. */
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function MultiPickerSheet({
  options,
  selectedIds,
  onChange,
  ...sheetProps
}: MultiPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const selectedIdSet = new Set(selectedIds);

  function areAllSelected(ids: string[]): boolean {
    return ids.every(id => selectedIdSet.has(id));
  }

  function toggleOptions(ids: string[]): void {
    onChange(
      areAllSelected(ids)
        ? selectedIds.filter(id => !ids.includes(id))
        : [...new Set([...selectedIds, ...ids])]
    );
  }

  function renderGroupAction(ids: string[], title: string): ReactElement {
    const label = t(areAllSelected(ids) ? 'actions.clear' : 'actions.selectAll');
    return (
      <Button
        variant="text"
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        onPress={() => toggleOptions(ids)}
      />
    );
  }

  const doneLabel =
    selectedIds.length > 0
      ? t('doneWithSelection', { selectedCount: selectedIds.length })
      : t('actions.done');

  return (
    <BottomSheet
      isScrollable={false}
      footer={<Button label={doneLabel} onPress={sheetProps.onClose} />}
      {...sheetProps}
    >
      <PickerList
        role="checkbox"
        options={options}
        selectedIds={selectedIdSet}
        onPressOption={id => toggleOptions([id])}
        renderGroupAction={renderGroupAction}
      />
    </BottomSheet>
  );
}
