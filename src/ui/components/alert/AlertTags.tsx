import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '~/common/constants/sizes';
import { Row } from '~/ui/presentation/Row';
import { Tag } from '~/ui/presentation/Tag';

export function AlertTags({ tags }: { tags: ComponentProps<typeof Tag>[] }): ReactElement {
  return (
    <Row wrap style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { columnGap: SPACING.md, rowGap: SPACING.xs } });
