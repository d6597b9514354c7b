import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import {
  noteEditorClosed,
  responseSubmitted,
  selectNoteDraft,
  selectUnsavedResponse,
} from '~/features/Alert/alertResponseSlice';
import {
  hasPhrase,
  MAX_NOTE_LENGTH,
  MIN_NOTE_LENGTH,
  noteFormSchema,
  togglePhrase,
  type NoteValidationKey,
} from '~/features/Alert/noteForm';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useErrorHaptics } from '~/ui/hooks/useErrorHaptics';
import { BottomSheet } from '~/ui/presentation/BottomSheet';
import { Button } from '~/ui/presentation/Button';
import { Chip } from '~/ui/presentation/Chip';
import { InlineError } from '~/ui/presentation/InlineError';
import { Row } from '~/ui/presentation/Row';
import { TextField } from '~/ui/presentation/TextField';

export function NoteSheet({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation('alert');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectNoteDraft(state, alertId));
  const unsaved = useAppSelector(state => selectUnsavedResponse(state, alertId));
  const form = useFormik({
    initialValues: { note: draft },
    validationSchema: noteFormSchema,
    onSubmit: async ({ note }) => {
      dispatch(responseSubmitted({ kind: 'note', alertId, note: note.trim() }));
    },
  });
  const { value: note, touched, error } = form.getFieldMeta('note');
  useErrorHaptics(touched && error);
  const lengths = { length: note.length, minLength: MIN_NOTE_LENGTH, maxLength: MAX_NOTE_LENGTH };

  return (
    <BottomSheet
      isVisible
      title={t('note.add')}
      onClose={() => dispatch(noteEditorClosed({ alertId, draft: note }))}
      footer={
        <>
          {unsaved?.hasFailed && <InlineError message={t('detail.saveFailed')} />}
          <Button
            label={t('note.save')}
            isLoading={form.isSubmitting || unsaved?.hasFailed === false}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TextField
        label={t('note.label')}
        value={note}
        placeholder={t('note.placeholder')}
        multiline
        hint={t('note.length', lengths)}
        error={touched && error ? t(`note.${error as NoteValidationKey}`, lengths) : undefined}
        onChangeText={form.handleChange('note')}
      />
      <Row wrap style={styles.phrases}>
        {Object.values(t('note.phrases', { returnObjects: true })).map(phrase => (
          <Chip
            key={phrase}
            label={phrase}
            isSelected={hasPhrase(note, phrase)}
            aria-selected={hasPhrase(note, phrase)}
            onPress={() => form.setFieldValue('note', togglePhrase(note, phrase))}
          />
        ))}
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ phrases: { columnGap: SPACING.sm } });
