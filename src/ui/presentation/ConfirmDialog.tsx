import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { COLORS } from '~/common/constants/colors';
import { RADIUS, SPACING } from '~/common/constants/sizes';

import { Button } from './Button';
import { Column } from './Column';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} onClose={onCancel} justify="center">
      <Column gap="xl" role="alertdialog" accessibilityLabel={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Column gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={t('actions.cancel')} variant="text" onPress={onCancel} />
        </Column>
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.sheet,
  },
  texts: { gap: SPACING.sm },
});
