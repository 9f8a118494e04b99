import type { ProductInput } from "@hub/contract/products";
import type { StoreInput } from "@hub/contract/stores";
import { found } from "../api-error";
import type { Context } from "../context";
import { createProduct } from "../services/products/product-writes.service";
import { payForStore } from "../services/stores/checkout.service";
import { listOfferedPlans } from "../services/stores/plans.service";
import { openStore } from "../services/stores/stores.service";
import { beads, book, katli, khakhra, laddus, saree } from "./sample-goods";
import { addSampleMember, addSamplePicture } from "./sample-members";

/** From the range that North America keeps for fiction, so that trying "Contact seller" reaches nobody. */
const PHONE = "+12025550142";

interface SampleStore extends Omit<StoreInput, "planId" | "phone"> {
  goods: (ProductInput & { pictures: string[] })[];
}

const STORES: SampleStore[] = [
  {
    name: "Sample Upkaran Bhandar",
    category: "religious",
    city: "Mumbai",
    description: "A made-up store of books and things for samayik.",
    goods: [
      {
        name: "Navkarvali",
        priceMinor: 180_00,
        description: "Wooden beads on cotton thread.",
        pictures: [beads("#B9824A")],
      },
      { name: "प्रतिक्रमण सूत्र", priceMinor: 150_00, description: "Large print.", pictures: [book("#9C3324")] },
    ],
  },
  {
    name: "Sample Saree Ghar",
    category: "clothing",
    city: "Ahmedabad",
    description: "A made-up store of hand-tied bandhani.",
    goods: [
      {
        name: "Bandhani Saree",
        priceMinor: 2_499_00,
        mrpMinor: 2_999_00,
        description: "Cotton, in red or green.",
        pictures: [saree("#C0243C"), saree("#1F7A55")],
      },
      { name: "બાંધણી દુપટ્ટા", priceMinor: 650_00, pictures: [saree("#5B3A9B")] },
    ],
  },
  {
    name: "Sample Farsan House",
    category: "food",
    city: "Jaipur",
    description: "A made-up store of khakhra and sweets, all without root vegetables.",
    goods: [
      { name: "Besan Laddu", priceMinor: 320_00, unit: "500 g", pictures: [laddus()] },
      {
        name: "सादा खाखरा",
        priceMinor: 90_00,
        unit: "200 g",
        inStock: false,
        pictures: [khakhra("#C58B3F", "#C9DCE8")],
      },
      {
        name: "काजू कतली",
        priceMinor: 1_100_00,
        unit: "1 kg",
        description: "Made without silver leaf.",
        pictures: [katli()],
      },
      { name: "જીરા ખાખરા", priceMinor: 95_00, unit: "200 g", pictures: [khakhra("#5A3A1E", "#F2C9A8")] },
      {
        name: "Methi Khakhra",
        priceMinor: 120_00,
        mrpMinor: 140_00,
        unit: "200 g",
        description: "Whole wheat, roasted by hand.",
        pictures: [khakhra("#4C7A2E", "#CFE3C4")],
      },
    ],
  },
];

export async function loadMarketSamples(ctx: Context): Promise<void> {
  const plan = found((await listOfferedPlans(ctx, { limit: 2 })).items.slice(-1));
  for (const [place, { goods, ...details }] of STORES.entries()) {
    const owner = await addSampleMember(
      ctx,
      `seller${place + 1}@example.org`,
      `Sample Seller ${place + 1}`,
      details.city,
    );
    const store = await openStore(ctx, owner, { ...details, phone: PHONE, planId: plan.id });
    await payForStore(ctx, owner, store.id, {});
    for (const { pictures, ...product } of goods) {
      const imageUrls = await Promise.all(pictures.map((shapes) => addSamplePicture(ctx, owner, "product", shapes)));
      await createProduct(ctx, owner, store.id, { ...product, imageUrls });
    }
  }
}
