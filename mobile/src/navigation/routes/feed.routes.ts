import { t } from "i18next";
import { lazy } from "react";
import type { Area } from "../area";

export type FeedParams = { NewPost: undefined; Post: { id: string }; Blocks: undefined; Reports: undefined };

export const feedArea: Area<FeedParams> = {
  screens: {
    NewPost: { path: "new-post", screen: lazy(() => import("../../screens/Feed/NewPostScreen")) },
    Post: { path: "posts/:id", screen: lazy(() => import("../../screens/Feed/PostScreen")) },
    Blocks: {
      path: "blocked",
      screen: lazy(() => import("../../screens/Moderation/BlocksScreen")),
      menu: { place: "settings", label: "feed.blocks.title", order: 20 },
    },
    Reports: {
      path: "admin/reports",
      screen: lazy(() => import("../../screens/Moderation/ReportsScreen")),
      menu: { place: "admin", label: "feed.queue.title", order: 40 },
    },
  },
  events: {
    "post.removed": { refreshes: ["/posts", "/me"], describe: ({ reason }) => t("feed.post.removed", { reason }) },
    "comment.removed": {
      refreshes: ["/posts", "/me"],
      describe: ({ reason }) => t("feed.comment.removed", { reason }),
    },
    "report.opened": {
      refreshes: ["/admin/reports"],
      describe: () => t("feed.queue.opened"),
      open: (navigate) => navigate("Reports"),
    },
  },
};
