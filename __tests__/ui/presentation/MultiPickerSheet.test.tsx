import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { MultiPickerSheet } from '~/ui/presentation/MultiPickerSheet';
import { pressByRole } from '~tests/support/pressByRole';
import { renderWithStore } from '~tests/support/renderApp';

const OPTIONS = [
  { id: 'door', label: 'Door side', group: 'Cold room' },
  { id: 'upper', label: 'Upper rack', group: 'Freezer' },
  { id: 'shelf', label: 'Back shelf', group: 'Cold room' },
];

async function renderSheet(
  selectedIds: string[]
): Promise<Record<'onChange' | 'onClose', jest.Mock>> {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithStore(
    <MultiPickerSheet
      isVisible
      title="Sensors"
      options={OPTIONS}
      selectedIds={selectedIds}
      {...handlers}
    />
  );
  return handlers;
}

describe('MultiPickerSheet', () => {
  it('removes a selected option when it is pressed', async () => {
    const { onChange } = await renderSheet(['door', 'upper']);
    await pressByRole('checkbox', 'Door side');
    expect(onChange).toHaveBeenCalledWith(['upper']);
  });

  it('adds a whole group to the selection', async () => {
    const { onChange } = await renderSheet(['upper', 'door']);
    await pressByRole('button', 'Select all: Cold room');
    expect(onChange).toHaveBeenCalledWith(['upper', 'door', 'shelf']);
  });

  it('searches group names', async () => {
    await renderSheet([]);
    await act(async () => fireEvent.changeText(screen.getByRole('searchbox'), 'freez'));
    expect(screen.getByRole('checkbox')).toHaveTextContent('Upper rack');
  });

  it("closes on Android's back button", async () => {
    const { onClose } = await renderSheet([]);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalled();
  });
});
