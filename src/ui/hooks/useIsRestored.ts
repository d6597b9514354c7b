import { selectAuthStatus } from '~/features/Auth/authSlice';
import { selectAreSettingsRestored } from '~/features/Settings/settingsSlice';

import { useAppSelector } from './useAppSelector';

/** True once the session and the language have been read from storage. */
export function useIsRestored(): boolean {
  return useAppSelector(
    state => selectAreSettingsRestored(state) && selectAuthStatus(state) !== 'restoring'
  );
}
