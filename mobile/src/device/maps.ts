import { Platform } from "react-native";
import { openLink } from "./links";

const SEARCH = Platform.select({
  ios: "https://maps.apple.com/?q=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

interface Place {
  address: string;
  lat?: number | null;
  lng?: number | null;
}

/** Opens the device's own map at the position, or searches it for the address. */
export const openMap = ({ address, lat = null, lng = null }: Place) =>
  openLink(SEARCH + encodeURIComponent(lat === null || lng === null ? address : `${lat},${lng}`));
