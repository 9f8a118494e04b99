import { productSheetEndpoints } from "@hub/contract/product-sheets";
import { productEndpoints } from "@hub/contract/products";
import { listProducts, readProduct } from "../services/products/product-reads.service";
import { exportProducts, importFile, importPasted, productTemplate } from "../services/products/product-sheets.service";
import {
  changeProducts,
  createProduct,
  deleteProduct,
  updateProduct,
} from "../services/products/product-writes.service";
import { route } from "./route";

const IMPORTS = { name: "product-imports", points: 60, seconds: 60 };

export const productsRoutes = [
  route(productEndpoints.list, (ctx, { actor, params, query }) => listProducts(ctx, actor, params.id, query)),
  route(productEndpoints.create, (ctx, { actor, params, body }) => createProduct(ctx, actor, params.id, body)),
  route(productEndpoints.bulk, (ctx, { actor, params, body }) => changeProducts(ctx, actor, params.id, body)),
  route(productEndpoints.read, (ctx, { actor, params }) => readProduct(ctx, actor, params.id)),
  route(productEndpoints.update, (ctx, { actor, params, body }) => updateProduct(ctx, actor, params.id, body)),
  route(productEndpoints.remove, (ctx, { actor, params }) => deleteProduct(ctx, actor, params.id)),
  route(
    productSheetEndpoints.importFile,
    (ctx, { actor, params, query, body, file }) => importFile(ctx, actor, params.id, file.bytes, { ...query, ...body }),
    { before: (ctx, { actor }) => ctx.limits.consume(IMPORTS, actor.id) },
  ),
  route(
    productSheetEndpoints.importPasted,
    (ctx, { actor, params, query, body }) => importPasted(ctx, actor, params.id, { ...query, ...body }),
    { before: (ctx, { actor }) => ctx.limits.consume(IMPORTS, actor.id) },
  ),
  route(productSheetEndpoints.export, (ctx, { actor, params }) => exportProducts(ctx, actor, params.id)),
  route(productSheetEndpoints.template, productTemplate),
];
