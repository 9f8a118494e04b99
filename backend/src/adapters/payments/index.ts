import type { Settings } from "../../config/settings";
import type { PaymentProvider } from "./payment-provider";
import { standInProvider } from "./stand-in-provider";
import { upiProvider } from "./upi-provider";

export const paymentProviderOf = (settings: Settings): PaymentProvider =>
  settings.PAYMENT_PROVIDER === "test" ? standInProvider : upiProvider(settings);
