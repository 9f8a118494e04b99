import { createNavigationContainerRef } from "@react-navigation/native";
import type { AppParams, Navigate } from "./types";

export const navigationRef = createNavigationContainerRef<AppParams>();

/** For code outside any screen, such as a banner. */
export const navigate: Navigate = navigationRef.navigate;
