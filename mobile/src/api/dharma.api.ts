import { contentEndpoints as content, quoteEndpoints as quotes } from "@hub/contract/dharma";
import { call } from "./client";
import { usePages, useRead, useWrite } from "./hooks";
import { loadWholeList, useKept } from "./kept";
import { orAsListed } from "./listed";

const FAVOURITES_CHANGED = { refreshes: [quotes.list.path] };

export const useContentTitles = () =>
  useKept(content.list.path, () => loadWholeList((page) => call(content.list, { query: { ...page, brief: "true" } })));
export const useContent = (id: string) =>
  useKept(`${content.list.path}/${id}`, () => call(content.read, { params: { id } }));

export const useQuotes = (language?: string, favourites = false) =>
  usePages(quotes.list, { query: { language, favourites: String(favourites) } }, { saved: true });
export const useQuote = (id: string) => orAsListed(quotes.list.path, id, useRead(quotes.read, { params: { id } }));
export const useFavourite = () => useWrite(quotes.favourite, FAVOURITES_CHANGED);
export const useUnfavourite = () => useWrite(quotes.unfavourite, FAVOURITES_CHANGED);
