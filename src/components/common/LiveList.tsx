import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@components/buttons/AddButton';
import { space } from '@theme/spacing';
import type { Live } from '@typings/live';
import { Column } from './Layout';
import { Loaded } from './Loaded';
import type { StateMessageProps } from './StateMessage';

export type LiveListProps<Item> = {
  live: Live<Item[]>;
  empty: StateMessageProps;
  renderItem(item: Item, index: number): ReactNode;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  onEndReached?(): void;
};

/** A screen's list, with its loading, failed, offline and empty states. */
export function LiveList<Item extends { id: string }>({
  live,
  empty,
  renderItem,
  header,
  onEndReached,
}: LiveListProps<Item>): ReactElement {
  return (
    <FlashList
      data={live.data ?? []}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <Column style={styles.entry}>{renderItem(item, index)}</Column>
      )}
      ListHeaderComponent={
        header ? <Column style={styles.entry}>{header}</Column> : null
      }
      ListEmptyComponent={
        <Column>
          <Loaded live={live} empty={empty}>
            {() => null}
          </Loaded>
        </Column>
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.page, paddingBottom: ADD_BUTTON_CLEARANCE },
  entry: { paddingTop: 0, paddingBottom: space.md },
});
