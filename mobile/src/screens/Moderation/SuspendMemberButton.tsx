import { useTranslation } from "react-i18next";
import { useRestoreMember, useSuspendMember } from "../../api/moderation.api";
import { Button } from "../../components/Button";
import { askReason } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";

/** Suspends a member, or restores a suspended one. Either way it asks for the reason. */
export function SuspendMemberButton({ memberId, suspended }: { memberId: string; suspended: boolean }) {
  const { t } = useTranslation();
  const writes = { suspend: useSuspendMember(), restore: useRestoreMember() };
  const change = suspended ? "restore" : "suspend";

  async function ask() {
    const sent = await askReason({
      title: t(`feed.${change}.question`),
      message: t(`feed.${change}.effect`),
      fieldLabel: t("common.reason"),
      confirmLabel: t(`feed.${change}.confirm`),
      destructive: !suspended,
      send: (reason) => writes[change].run({ params: { id: memberId }, body: { reason } }),
    });
    if (sent) showToast(t(`feed.${change}.done`));
  }

  return <Button writes kind={suspended ? "secondary" : "danger"} label={t(`feed.${change}.button`)} onPress={ask} />;
}
