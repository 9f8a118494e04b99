import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRenewalQueue } from "../../api/points-admin.api";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { MemberLink } from "./MemberCard";
import { ExtendCardsDialog } from "./MemberDialogs";

export default function CardRenewalsScreen() {
  const { t } = useTranslation();
  const queue = useRenewalQueue();
  const [extending, setExtending] = useState(false);
  const footer = (
    <Button writes kind="secondary" label={t("points.cards.extendMany")} onPress={() => setExtending(true)} />
  );
  return (
    <Screen list title={t("points.cards.title")} footer={footer}>
      <PagedList
        pages={queue}
        empty={t("points.cards.empty")}
        renderItem={(member) => <MemberLink member={member} />}
      />
      {extending && <ExtendCardsDialog onClose={() => setExtending(false)} />}
    </Screen>
  );
}
