import type { ReactElement } from 'react';

import { Column, type ColumnProps } from './Column';

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ align = 'center', wrap, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
