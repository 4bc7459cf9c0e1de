import { Row } from '../Group/Row';
import type { RowContentProps } from '../Group/RowContent';
import { Icon } from '../Icon/Icon';
import { ListScreen, type ListScreenProps } from '../ListScreen/ListScreen';
import { Sheet } from '../Sheet/Sheet';

interface Props<T> extends Omit<ListScreenProps<T>, 'renderItem'> {
  title: string;
  rowOf: (item: T) => RowContentProps;
  selectedKey?: string | null;
  /** The sheet closes after it. */
  onPick: (item: T) => void;
  onClose: () => void;
}

/** A searchable list from which to choose one. Children go above it, such as an "Add" row. */
export function PickerSheet<T>({
  rowOf,
  selectedKey,
  onPick,
  onClose,
  ...list
}: Props<T>) {
  function close() {
    // It reopens with an empty search field.
    list.search?.onSearch('');
    onClose();
  }

  return (
    <Sheet title={list.title} onClose={close}>
      <ListScreen
        {...list}
        renderItem={item => (
          <Row
            pill={
              list.keyOf(item) === selectedKey && (
                <Icon name="check" tone="accent" />
              )
            }
            {...rowOf(item)}
            chevron={false}
            onPress={() => {
              onPick(item);
              close();
            }}
          />
        )}
      />
    </Sheet>
  );
}
