import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import type { TextVariant } from '~/common/constants/typography';

import { Row } from './Row';
import { Text } from './Text';

interface DottedTextProps {
  parts: readonly string[];
  variant?: TextVariant;
}

/** "Site · Room". Wraps between the parts and truncates each, so a long part hides no other. */
export function DottedText({ parts, variant = 'caption' }: DottedTextProps): ReactElement {
  const textProps = { variant, color: 'textSecondary' } as const;
  return (
    <Row wrap accessible style={styles.parts}>
      {parts.map((part, index) => (
        <Row key={index} gap="xs" style={styles.part}>
          <Text {...textProps} numberOfLines={1} style={styles.text}>
            {part}
          </Text>
          {index < parts.length - 1 && <Text {...textProps}>·</Text>}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  parts: { columnGap: SPACING.xs },
  part: { maxWidth: '100%' },
  text: { flexShrink: 1 },
});
