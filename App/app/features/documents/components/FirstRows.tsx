import { type ReactNode, useState } from 'react';

import { Row } from '@app/components';

const AT_FIRST = 10;

interface Props<Item> {
  items: Item[];
  /** Returns a row, with its key. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** For a Group whose rows can run to hundreds, as one invoice's collections do. */
export function FirstRows<Item>({ items, renderItem }: Props<Item>) {
  const [count, setCount] = useState(AT_FIRST);
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {items.length > count && (
        <Row
          title={`${items.length - count} more`}
          tone="accent"
          onPress={() => setCount(count * 5)}
        />
      )}
    </>
  );
}
