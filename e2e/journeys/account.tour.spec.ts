import { press } from "../support/fixtures";
import { tour } from "../support/tour";

tour("Account", async (hub) => {
  const member = await hub.join();
  return [
    { name: "sign-in", member: null, path: "sign-in" },
    { name: "me", member, path: "me" },
    { name: "profile", member, path: "profile" },
    { name: "sign-out", member, path: "settings", act: (page, t) => press(page, t("auth.signOut")) },
  ];
});
