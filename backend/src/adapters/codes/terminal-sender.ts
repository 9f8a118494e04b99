import { fixedCodeOf, type Settings } from "../../config/settings";
import type { CodeSender } from "./code-sender";

export const terminalSender = (settings: Settings): CodeSender => ({
  methods: ["phone", "email"],
  async send(to, code) {
    if (!fixedCodeOf(settings)) console.log(`Sign-in code for ${to.phone ?? to.email}: ${code}`);
  },
});
