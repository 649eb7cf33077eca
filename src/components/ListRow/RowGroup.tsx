import {Children, Fragment, isValidElement, type ReactNode} from 'react';

import {Divider} from '../Divider/Divider';
import {Text} from '../Text/Text';

/** Rows with a hairline between them, or `emptyMessage` when there are none. */
export function RowGroup({children, emptyMessage}: {children: ReactNode; emptyMessage?: string}) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return emptyMessage !== undefined && <Text color="textSecond">{emptyMessage}</Text>;
  }
  return rows.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
