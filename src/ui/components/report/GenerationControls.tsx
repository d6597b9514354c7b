import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '~/common/api/ApiError';
import { formatError } from '~/common/format/errors';
import {
  generationDismissed,
  reportRequested,
  selectGeneration,
} from '~/features/Report/generationSlice';
import { MAX_TABLE_ROW_COUNT } from '~/features/Report/reportLimits';
import { useAppDispatch } from '~/ui/hooks/useAppDispatch';
import { useAppSelector } from '~/ui/hooks/useAppSelector';
import { useErrorHaptics } from '~/ui/hooks/useErrorHaptics';
import { useLanguage } from '~/ui/hooks/useLanguage';
import { Banner } from '~/ui/presentation/Banner';
import { Button } from '~/ui/presentation/Button';
import { ConfirmDialog } from '~/ui/presentation/ConfirmDialog';

import { GenerationProgressCard } from './GenerationProgressCard';

/** Western digits in both languages. */
const formatCount = (count: number): string => count.toLocaleString('en');

/** The Generate button, and in its place the progress or the reason why no report was made. */
export function GenerationControls({ onGenerate }: { onGenerate: () => void }): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const generation = useAppSelector(selectGeneration);
  const dismissGeneration = (): void => void dispatch(generationDismissed());
  useErrorHaptics(generation.status === 'failed');

  useEffect(() => {
    if (generation.status !== 'completed') return;
    // A user who has moved on to another screen finds the report in the list.
    if (isFocused) navigation.navigate('ReportPreview', { reportId: generation.reportId });
    dispatch(generationDismissed());
  }, [generation, isFocused, navigation, dispatch]);

  if (generation.status === 'running') {
    return <GenerationProgressCard progress={generation.progress} onCancel={dismissGeneration} />;
  }

  if (generation.status === 'failed') {
    const { error, options } = generation;
    const isServerUnreachable = error && (isConnectionError(error) || Number(error.status) >= 500);
    return (
      <>
        <Banner
          tone="caution"
          icon={CircleAlert}
          title={t('failure.title')}
          message={error ? formatError(language, error) : t('failure.device')}
        />
        <Button label={t('common:actions.retry')} onPress={onGenerate} />
        {isServerUnreachable && (
          <Button
            variant="secondary"
            label={t('failure.useCache')}
            onPress={() => dispatch(reportRequested({ ...options, isFromCache: true }))}
          />
        )}
      </>
    );
  }

  return (
    <>
      <Button label={t('form.generate')} onPress={onGenerate} />
      {generation.status === 'tooLarge' && (
        <ConfirmDialog
          isVisible
          title={t('tooLarge.title')}
          message={t('tooLarge.message', {
            rowCount: formatCount(generation.rowCount),
            maxRowCount: formatCount(MAX_TABLE_ROW_COUNT),
          })}
          confirmLabel={t('tooLarge.confirm')}
          onConfirm={() => dispatch(reportRequested({ ...generation.options, isDailyOnly: true }))}
          onCancel={dismissGeneration}
        />
      )}
    </>
  );
}
