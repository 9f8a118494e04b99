import type { ReportTarget } from "@hub/contract/moderation";
import { formatRupees } from "@hub/contract/money";
import { and, eq, inArray, not } from "drizzle-orm";
import { found } from "../../api-error";
import { matriProfiles } from "../../db/schema/matrimonial.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { takeDownProfile } from "../matrimonial/review.service";
import { visibleProfileOwner } from "../matrimonial/visibility.service";
import { imageUrl, urlsOf } from "../media/media-urls";
import { takeDownProduct } from "../products/product-writes.service";
import { suspendStore } from "../stores/store-admin.service";
import { storeIsPublic } from "../stores/store-visibility";
import { reportableComment, reportablePost } from "./feed-reportables";
import type { Reportable } from "./reportable";

const reportableProfile: Reportable = {
  ownerOf: visibleProfileOwner,

  async contentOf(ctx, ids) {
    const rows = await ctx.db.select().from(matriProfiles).where(inArray(matriProfiles.id, ids));
    return rows.map(({ id, education, occupation, city, sect, about, photoIds }) => ({
      id,
      title: [education, occupation, city, sect].join(" · "),
      text: about,
      imageUrls: photoIds.map((photoId) => urlsOf(ctx, { id: photoId, purpose: "matrimonial", format: "jpg" }).url),
      hidden: false,
    }));
  },

  takeDown: (ctx, admin, { id }, reason) => takeDownProfile(ctx, admin, id, reason),
};

const reportableStore: Reportable = {
  async ownerOf(ctx, _reporter, id) {
    const owners = await ctx.db
      .select({ id: stores.ownerId })
      .from(stores)
      .where(and(eq(stores.id, id), storeIsPublic(ctx.clock.now())));
    return found(owners).id;
  },

  async contentOf(ctx, ids) {
    const rows = await ctx.db.select().from(stores).where(inArray(stores.id, ids));
    return rows.map(({ id, name, city, description, logoId }) => ({
      id,
      title: `${name} · ${city}`,
      text: description,
      imageUrls: logoId ? [imageUrl(logoId)] : [],
      hidden: false,
    }));
  },

  takeDown: (ctx, admin, { id }, reason) => suspendStore(ctx, admin, id, reason),
};

const reportableProduct: Reportable = {
  async ownerOf(ctx, _reporter, id) {
    const owners = await ctx.db
      .select({ id: stores.ownerId })
      .from(products)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .where(and(eq(products.id, id), not(products.hidden), storeIsPublic(ctx.clock.now())));
    return found(owners).id;
  },

  async contentOf(ctx, ids) {
    const rows = await ctx.db
      .select({ product: products, storeName: stores.name })
      .from(products)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .where(inArray(products.id, ids));
    return rows.map(({ product: { id, name, priceMinor, description, imageIds }, storeName }) => ({
      id,
      title: `${name} · ${formatRupees(priceMinor)} · ${storeName}`,
      text: description,
      imageUrls: imageIds.map((imageId) => imageUrl(imageId)),
      hidden: false,
    }));
  },

  takeDown: (ctx, admin, { id }, reason) => takeDownProduct(ctx, admin, id, reason),
};

export const REPORTABLES: Record<ReportTarget, Reportable> = {
  post: reportablePost,
  comment: reportableComment,
  matri_profile: reportableProfile,
  store: reportableStore,
  product: reportableProduct,
};
