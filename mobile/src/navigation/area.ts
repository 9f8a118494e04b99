import type { Community } from "@hub/contract/system";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";
import type { EventRules } from "../live/events";

export interface ScreenEntry {
  /** The link, below `/app/`. Parameters are strings. */
  path: string;
  screen: ComponentType;
  /** Reachable before sign-in too. */
  open?: boolean;
  /**
   * Lists a screen that takes no parameters in one of the menus. Lower orders come first, and in the admin
   * menu the order also picks the section: see `AdminMenuScreen`.
   */
  menu?: {
    place: "me" | "settings" | "admin" | "signIn";
    label: ParseKeys;
    order: number;
    shownIn?: (community: Community) => boolean;
  };
}

/** What one part of the product adds to the app. */
export interface Area<Params> {
  screens: Record<keyof Params, ScreenEntry>;
  events?: EventRules;
  /** Mounted for as long as a member is signed in. It draws nothing. */
  Companion?: ComponentType;
}
