import type { ReactNode } from "react";
import { QueryState, type Query } from "./QueryState";
import { Screen } from "./Screen";
import { isRefusal } from "../api/failure";

interface Props<Data> {
  title: string;
  query: Query<Data>;
  /** Draws its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** For a screen that cannot be drawn without its data, such as an edit form. */
export function QueryScreen<Data>({ title, query, children }: Props<Data>) {
  if (query.data !== undefined && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
