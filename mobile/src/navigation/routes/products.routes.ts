import { t } from "i18next";
import { lazy } from "react";
import type { Area } from "../area";

export type ProductsParams = {
  NewProduct: undefined;
  EditProduct: { id: string };
  CopyProduct: { id: string };
  ImportProducts: undefined;
};

export const productsArea: Area<ProductsParams> = {
  screens: {
    NewProduct: { path: "my-store/add", screen: lazy(() => import("../../screens/Products/NewProductScreen")) },
    EditProduct: {
      path: "my-store/products/:id",
      screen: lazy(() => import("../../screens/Products/EditProductScreen")),
    },
    CopyProduct: {
      path: "my-store/products/:id/copy",
      screen: lazy(() => import("../../screens/Products/CopyProductScreen")),
    },
    ImportProducts: {
      path: "my-store/import",
      screen: lazy(() => import("../../screens/Products/ImportProductsScreen")),
    },
  },
  events: {
    "product.removed": {
      refreshes: ["/me/store", "/stores", "/products"],
      describe: ({ name, reason }) => t("products.removed", { name, reason }),
      open: (navigate) => navigate("MyStore"),
    },
  },
};
