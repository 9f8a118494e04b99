import type { Page } from "@hub/contract/paging";
import { productSheetEndpoints, type ImportResult, type RowFix } from "@hub/contract/product-sheets";
import { productEndpoints, type Product, type ProductFilter } from "@hub/contract/products";
import { useMutation, type InfiniteData } from "@tanstack/react-query";
import type { LocalFile } from "../device/local-file";
import { call, pathOf } from "./client";
import { useDownload, usePages, useRead, useWrite } from "./hooks";
import { queryClient } from "./query-client";

const productWrite = { refreshes: ["/me/store", "/stores", "/products", "/market"] };

export const useOwnProducts = (id: string, { q, filter }: { q: string; filter: ProductFilter }) =>
  usePages(
    productEndpoints.list,
    { params: { id }, query: { q, filter, limit: 100 } },
    { keepPrevious: true, saved: q === "" && filter === "all" },
  );

export const useOwnProduct = (id: string) => useRead(productEndpoints.read, { params: { id } });
export const useCreateProduct = () => useWrite(productEndpoints.create, productWrite);
export const useUpdateProduct = () => useWrite(productEndpoints.update, productWrite);
export const useDeleteProduct = () =>
  useWrite(productEndpoints.remove, { refreshes: ["/me/store", "/stores", "/market"] });
export const useBulkChange = () => useWrite(productEndpoints.bulk, productWrite);
export const useProductExport = () => useDownload(productSheetEndpoints.export);
export const useSheetTemplate = () => useDownload(productSheetEndpoints.template);

/** For edits made in the list. Follow it with `showInLists`, which spares reloading a thousand rows. */
export const useQuickEdit = () => useWrite(productEndpoints.update, { refreshes: ["/products", "/market"] });

export function showInLists(product: Product): void {
  const queryKey = [pathOf(productEndpoints.list, { params: { id: product.storeId } }), "pages"];
  const updated = (page: Page<Product>) => ({
    ...page,
    items: page.items.map((item) => (item.id === product.id ? product : item)),
  });
  queryClient.setQueriesData<InfiniteData<Page<Product>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map(updated) },
  );
}

export type ImportSource = { file: LocalFile } | { text: string };

export interface ImportDraft {
  source: ImportSource;
  fixes: RowFix[];
}

export function usePreviewImport(id: string) {
  const request = { params: { id }, query: { dryRun: "true" } };
  return useMutation({
    mutationFn: ({ source, fixes }: ImportDraft): Promise<ImportResult> =>
      "file" in source
        ? call(productSheetEndpoints.importFile, { ...request, ...source, body: { fixes: JSON.stringify(fixes) } })
        : call(productSheetEndpoints.importPasted, { ...request, body: { ...source, fixes } }),
  });
}

export function useImport(id: string) {
  const ofFile = useWrite(productSheetEndpoints.importFile, productWrite);
  const ofText = useWrite(productSheetEndpoints.importPasted, productWrite);

  function run({ source, fixes }: ImportDraft, skipInvalid: boolean): Promise<ImportResult> {
    const request = { params: { id }, query: { skipInvalid: String(skipInvalid) } };
    return "file" in source
      ? ofFile.run({ ...request, ...source, body: { fixes: JSON.stringify(fixes) } })
      : ofText.run({ ...request, body: { ...source, fixes } });
  }

  return { run, busy: ofFile.busy || ofText.busy };
}
