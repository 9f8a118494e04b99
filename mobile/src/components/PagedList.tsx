import { memo, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";
import { space } from "../theme/metrics";
import { Column } from "./Layout";
import { ErrorNotice } from "./Notice";
import { Empty, Loading, useQueryFallback, type Query } from "./QueryState";

export interface Pages<Item> extends Query<unknown> {
  items: Item[] | undefined;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface Props<Item> extends Pick<FlatListProps<Item>, "onScroll" | "extraData"> {
  /** From `usePages`, or a `useRead` result with `items` added. */
  pages: Pages<Item>;
  /** Rows are drawn again when this changes, so in a long list pass a function from outside the component. */
  renderItem: (item: Item) => ReactElement;
  empty: string | ReactElement;
  /** Scrolls with the list and stays in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  columns?: number;
}

interface CellProps<Item> extends Pick<Props<Item>, "renderItem" | "extraData"> {
  item: Item;
  columns: number;
}

function CellContent<Item>({ item, renderItem, columns }: CellProps<Item>) {
  return <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>;
}

/** The list draws every row again each time that its window moves. */
const Cell = memo(CellContent) as typeof CellContent;

/** A windowed list with every state. Put it in `<Screen list>`. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
  footer,
  columns = 1,
  ...listProps
}: Props<Item>) {
  const fallback = useQueryFallback(pages);
  const [pulled, setPulled] = useState(false);
  const loadMore = () => void (pages.hasNextPage && pages.fetchNextPage?.());
  const nextPage = pages.isFetchNextPageError ? <ErrorNotice error={pages.error} onRetry={loadMore} /> : <Loading />;

  function pullToRefresh() {
    setPulled(true);
    void pages.refetch().finally(() => setPulled(false));
  }

  return (
    <FlatList
      key={columns}
      data={fallback ? [] : pages.items}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Cell item={item} renderItem={renderItem} columns={columns} extraData={listProps.extraData} />
      )}
      ListHeaderComponent={header ? <Column style={styles.cell}>{header}</Column> : null}
      ListEmptyComponent={
        <View style={styles.cell}>{fallback ?? (typeof empty === "string" ? <Empty text={empty} /> : empty)}</View>
      }
      ListFooterComponent={<Column style={styles.cell}>{!fallback && pages.hasNextPage ? nextPage : footer}</Column>}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      windowSize={5}
      // Small batches, so that drawing ahead does not hold up a slow phone's scrolling.
      initialNumToRender={Math.ceil(8 / columns)}
      maxToRenderPerBatch={Math.ceil(4 / columns)}
      refreshing={pulled}
      onRefresh={pullToRefresh}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - space.md / 2 },
  cell: { padding: space.md / 2 },
});
