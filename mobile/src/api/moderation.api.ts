import {
  blockEndpoints,
  reportEndpoints,
  suspensionEndpoints,
  type BlockInput,
  type ReportTarget,
} from "@hub/contract/moderation";
import { useTranslation } from "react-i18next";
import { askReason, confirm } from "../store/dialog.store";
import { showToast } from "../store/toast.store";
import { describeFailure } from "./failure";
import { usePages, useWrite } from "./hooks";

const afterBlock = { refreshes: ["/blocks", "/posts", "/matrimonial"] };
const afterDecision = { refreshes: ["/admin", "/posts", "/stores", "/products", "/market", "/matrimonial"] };

export const useBlocks = () => usePages(blockEndpoints.list, {});
export const useUnblock = () => useWrite(blockEndpoints.delete, afterBlock);

export const useReportQueue = () => usePages(reportEndpoints.queue, { query: { limit: 100 } });
export const useRemoveReported = () => useWrite(reportEndpoints.action, afterDecision);
export const useDismissReports = () => useWrite(reportEndpoints.dismiss, afterDecision);
export const useSuspendMember = () => useWrite(suspensionEndpoints.suspend, afterDecision);
export const useRestoreMember = () => useWrite(suspensionEndpoints.restore, afterDecision);

/** Asks for the reason, sends the report and thanks the member. */
export function useReport(): (targetType: ReportTarget, targetId: string) => Promise<void> {
  const { t } = useTranslation();
  const { run } = useWrite(reportEndpoints.create, { refreshes: ["/posts"] });
  return async (targetType, targetId) => {
    const sent = await askReason({
      title: t(`feed.report.titles.${targetType}`),
      message: t("feed.report.message"),
      fieldLabel: t("feed.report.reason"),
      confirmLabel: t("feed.report.send"),
      send: (reason) => run({ body: { targetType, targetId, reason } }),
    });
    if (sent) showToast(t("feed.report.thanks"));
  };
}

/** Asks first. Resolves to whether the block was made. */
export function useBlock(): (target: BlockInput) => Promise<boolean> {
  const { t } = useTranslation();
  const { run } = useWrite(blockEndpoints.create, afterBlock);
  return async (target) => {
    const agreed = await confirm({
      title: t("profileId" in target ? "feed.blocks.profileQuestion" : "feed.blocks.memberQuestion"),
      message: t("feed.blocks.effect"),
      confirmLabel: t("feed.blocks.block"),
      destructive: true,
    });
    if (!agreed) return false;
    try {
      await run({ body: target });
      showToast(t("feed.blocks.blocked"));
      return true;
    } catch (error) {
      showToast(describeFailure(error));
      return false;
    }
  };
}
