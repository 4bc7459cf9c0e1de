import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@app/theme';

import { CardSlice } from '../Group/Group';
import { GroupHeader } from '../Group/GroupHeader';

interface Props<T> {
  item: T;
  index: number;
  renderItem: (item: T, index: number) => ReactNode;
  section: string | undefined;
  first: boolean;
  last: boolean;
}

function PlainCell<T>({
  item,
  index,
  renderItem,
  section,
  first,
  last,
}: Props<T>) {
  return (
    <>
      {first && index > 0 && (
        <View style={styles.section}>
          <GroupHeader title={section} />
        </View>
      )}
      <CardSlice first={first} last={last}>
        {renderItem(item, index)}
      </CardSlice>
    </>
  );
}

/** One row of a list. Memoised, since the list renders its earlier rows again with each batch. */
export const Cell = memo(PlainCell) as typeof PlainCell;

const styles = StyleSheet.create({
  section: { paddingTop: space.m },
});
