import type { BrowsedProfile } from "@hub/contract/matrimonial";
import { formatPhone } from "@hub/contract/phone";
import { useTranslation } from "react-i18next";
import { useAcceptInterest, useDeclineInterest, useSendInterest } from "../../api/matrimonial.api";
import { Button } from "../../components/Button";
import { Fact } from "../../components/Fact";
import { Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { callPhone } from "../../device/links";
import { confirm } from "../../store/dialog.store";

/** The one next step with a profile: send, answer, wait or call. */
export function InterestActions({ profile: { id, interest, contactPhone } }: { profile: BrowsedProfile }) {
  const { t } = useTranslation();
  const send = useSendInterest();
  const answers = { accept: useAcceptInterest(), decline: useDeclineInterest() };

  const ask = (step: "send" | "accept" | "decline") =>
    confirm({
      title: t(`matrimonial.${step}.question`),
      message: t(`matrimonial.${step}.effect`),
      confirmLabel: t(`matrimonial.${step}.label`),
      destructive: step === "decline",
    });

  if (contactPhone)
    return (
      <>
        <Fact label={t("matrimonial.fields.contactPhone")} value={formatPhone(contactPhone)} />
        <Button label={t("common.call")} onPress={() => callPhone(contactPhone)} />
      </>
    );
  if (!interest)
    return (
      <Button
        writes
        label={t("matrimonial.send.label")}
        busy={send.busy}
        onPress={async () => (await ask("send")) && send.fire({ body: { toProfileId: id } })}
      />
    );
  if (interest.status === "declined") return <Notice text={t("matrimonial.wasDeclined")} />;
  if (interest.direction === "sent") return <Notice tone="waiting" text={t("matrimonial.awaitingAnswer")} />;
  return (
    <>
      <Notice tone="waiting" text={t("matrimonial.awaitingYou")} />
      <Row wrap gap="sm">
        {(["decline", "accept"] as const).map((answer) => (
          <Button
            key={answer}
            writes
            grow
            kind={answer === "accept" ? "primary" : "secondary"}
            label={t(`matrimonial.${answer}.label`)}
            busy={answers[answer].busy}
            onPress={async () => (await ask(answer)) && answers[answer].fire({ params: { id: interest.id } })}
          />
        ))}
      </Row>
    </>
  );
}
