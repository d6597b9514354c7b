import { groupBy } from '~/common/groupBy';
import { searchItems } from '~/common/searchItems';

export interface PickerOption {
  id: string;
  label: string;
  description?: string;
  /** Options with the same group are listed under one heading. */
  group?: string;
}

export type PickerRow =
  { type: 'group'; title: string; optionIds: string[] } | { type: 'option'; option: PickerOption };

/** Returns the options that match `query`, each group after its heading, in first-seen order. */
export function buildPickerRows(options: readonly PickerOption[], query: string): PickerRow[] {
  const matchingOptions = searchItems(options, query, ({ label, description = '', group = '' }) => [
    label,
    description,
    group,
  ]);
  const optionsByGroup = groupBy(matchingOptions, ({ group }) => group);

  return [...optionsByGroup].flatMap(([title, groupOptions]): PickerRow[] => {
    const rows = groupOptions.map((option): PickerRow => ({ type: 'option', option }));
    const optionIds = groupOptions.map(({ id }) => id);
    return title ? [{ type: 'group', title, optionIds }, ...rows] : rows;
  });
}
