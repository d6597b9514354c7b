import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAuthStatus, signOutRequested } from '~/features/Auth/authSlice';
import { selectPendingRequests } from '~/features/OfflineQueue/offlineQueueSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Button } from '~/ui/presentation/Button';
import { ConfirmDialog } from '~/ui/presentation/ConfirmDialog';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isSigningOut = useAppSelector(selectAuthStatus) === 'signingOut';
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useAppSelector(selectPendingRequests).length;
  const unsentNotice =
    unsentCount > 0 ? `\n\n${t('signOut.unsentActions', { count: unsentCount })}` : '';

  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="dangerOutline"
        onPress={() => setIsConfirming(true)}
      />
      {/* Stays open while signing out: the other screens no longer have running sagas. */}
      <ConfirmDialog
        isVisible={isConfirming || isSigningOut}
        title={t('signOut.title')}
        message={t('signOut.message') + unsentNotice}
        confirmLabel={t('signOut.action')}
        isDestructive
        isLoading={isSigningOut}
        onConfirm={() => dispatch(signOutRequested())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
