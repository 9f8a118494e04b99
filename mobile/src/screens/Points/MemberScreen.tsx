import type { MemberRecord } from "@hub/contract/member-admin";
import type { PointEntry } from "@hub/contract/points";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeclineRenewal, useMemberLedger, useMemberRecord, useSetRole } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { PagedList, type Pages } from "../../components/PagedList";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { formatPoints } from "../../format/points";
import { useParams } from "../../navigation/hooks";
import { askReason, confirm } from "../../store/dialog.store";
import { showToast } from "../../store/toast.store";
import { MoveAccountButton } from "../Account/MoveAccountButton";
import { SuspendMemberButton } from "../Moderation/SuspendMemberButton";
import { byDay, LedgerDayCard } from "./LedgerDayCard";
import { MemberCard } from "./MemberCard";
import { AdjustPointsDialog, ExtendCardDialog } from "./MemberDialogs";

function RoleButton({ member: { id, name, role, adminBySetting } }: { member: MemberRecord }) {
  const { t } = useTranslation();
  const setRole = useSetRole();
  const isAdmin = role === "admin";
  const label = t(isAdmin ? "points.members.revoke" : "points.members.grant");
  const effect = !isAdmin ? "grantEffect" : adminBySetting ? "revokeUntilSignIn" : "revokeEffect";

  async function change() {
    if (
      await confirm({
        title: label,
        message: t(`points.members.${effect}`, { name }),
        confirmLabel: label,
        destructive: isAdmin,
      })
    )
      setRole.fire({ params: { id }, body: { role: isAdmin ? "member" : "admin" } });
  }

  return <Button writes kind="secondary" label={label} busy={setRole.busy} onPress={change} />;
}

function DeclineButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const decline = useDeclineRenewal();
  const label = t("points.cards.decline");

  async function ask() {
    const sent = await askReason({
      title: label,
      fieldLabel: t("points.cards.declineReason"),
      confirmLabel: label,
      destructive: true,
      send: (reason) => decline.run({ params: { id }, body: { reason } }),
    });
    if (sent) showToast(t("points.cards.declined"));
  }

  return <Button writes kind="plain" label={label} onPress={ask} />;
}

function MemberPage({ member, ledger }: { member: MemberRecord; ledger: Pages<PointEntry> }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<"points" | "card">();
  const close = () => setDialog(undefined);
  const header = (
    <>
      <MemberCard member={member} />
      {member.pointsOwed > 0 && (
        <Notice tone="waiting" text={t("points.owed", { points: formatPoints(member.pointsOwed) })} />
      )}
      <Row wrap gap="sm">
        <Button writes grow kind="secondary" label={t("points.members.adjust")} onPress={() => setDialog("points")} />
        <Button
          writes
          grow
          kind={member.renewalRequestedAt ? "primary" : "secondary"}
          label={t("points.cards.extend")}
          onPress={() => setDialog("card")}
        />
      </Row>
      {member.renewalRequestedAt && <DeclineButton id={member.id} />}
      <Card>
        <AppText variant="heading">{t("points.members.access")}</AppText>
        <RoleButton member={member} />
        <MoveAccountButton memberId={member.id} />
        <SuspendMemberButton memberId={member.id} suspended={member.suspended} />
      </Card>
      <AppText variant="heading">{t("points.members.history")}</AppText>
    </>
  );
  return (
    <Screen list title={t("points.members.one")}>
      <PagedList
        pages={{ ...ledger, items: byDay(ledger.items) }}
        header={header}
        empty={t("points.history.empty")}
        renderItem={(day) => <LedgerDayCard day={day} />}
      />
      {dialog === "points" && <AdjustPointsDialog member={member} onClose={close} />}
      {dialog === "card" && <ExtendCardDialog member={member} onClose={close} />}
    </Screen>
  );
}

export default function MemberScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"AdminMember">();
  const member = useMemberRecord(id);
  const ledger = useMemberLedger(id);
  return (
    <QueryScreen title={t("points.members.one")} query={member}>
      {(record) => <MemberPage member={record} ledger={ledger} />}
    </QueryScreen>
  );
}
