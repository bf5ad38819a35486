import { Children, Fragment } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Column } from '@/components/Stack';

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  return (
    <Card isList>
      <Column gap="xs">
        {Children.map(children, (child, index) => (
          <Fragment>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}
