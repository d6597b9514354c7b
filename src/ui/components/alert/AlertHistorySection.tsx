import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '~/features/Alert/Alert';
import { noteEditorOpened, selectIsEditingNote } from '~/features/Alert/alertResponseSlice';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { Button } from '~/ui/presentation/Button';
import { Column } from '~/ui/presentation/Column';
import { SectionHeader } from '~/ui/presentation/SectionHeader';

import { AlertTimeline } from './AlertTimeline';
import { NoteSheet } from './NoteSheet';

export function AlertHistorySection({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alert');
  const dispatch = useAppDispatch();
  const isEditingNote = useAppSelector(state => selectIsEditingNote(state, alert.id));

  return (
    <Column>
      <SectionHeader
        title={t('detail.history')}
        action={
          <Button
            label={t('note.add')}
            variant="text"
            icon={Plus}
            onPress={() => dispatch(noteEditorOpened(alert.id))}
          />
        }
      />
      <AlertTimeline alert={alert} />
      {isEditingNote && <NoteSheet alertId={alert.id} />}
    </Column>
  );
}
