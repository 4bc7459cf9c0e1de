import { type ReactNode, useState } from 'react';

import { Row } from '@app/components';

const AT_FIRST = 5;
const AT_A_TIME = 30;

interface Props<Item> {
  items: Item[];
  /** Returns a Row with a key. */
  renderItem: (item: Item) => ReactNode;
  empty: string;
}

/** The rows of one of several groups on a screen, which a long list would bury. */
export function ShortList<Item>({ items, renderItem, empty }: Props<Item>) {
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = items.length - shown;
  return (
    <>
      {items.length === 0 && <Row dimmed title={empty} />}
      {items.slice(0, shown).map(renderItem)}
      {hidden > 0 && (
        <Row
          tone="accent"
          title={`Show ${Math.min(hidden, AT_A_TIME)} more`}
          value={`${shown} of ${items.length}`}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
