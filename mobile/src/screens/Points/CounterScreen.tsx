import { counterInput, type CounterRedemption } from "@hub/contract/redemptions";
import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal, replyOf } from "../../api/failure";
import { checkCode, useHonouredCodes, useMarkUsed } from "../../api/points.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { ErrorNotice, Notice } from "../../components/Notice";
import { PagedList } from "../../components/PagedList";
import { Picture } from "../../components/Picture";
import { PictureRow } from "../../components/PictureRow";
import { Screen } from "../../components/Screen";
import { ScanButton } from "../../device/ScanButton";
import { formatDate, formatDateTime } from "../../format/dates";
import { FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";
import { CodeStatusBadge } from "./CodeCard";

function HonouredCode({ redemption: { member, benefit, usedAt } }: { redemption: CounterRedemption }) {
  return (
    <Card>
      <PictureRow picture={<Picture url={member.photoUrl} name={member.name} size={48} round />}>
        <AppText variant="strong">{benefit.title}</AppText>
        <AppText variant="small" color="quiet">
          {member.name} · {member.memberNo}
        </AppText>
        <AppText variant="small" color="quiet">
          {usedAt && formatDateTime(usedAt)}
        </AppText>
      </PictureRow>
    </Card>
  );
}

function HeldCode({ redemption: { member, benefit, code, status, validUntil } }: { redemption: CounterRedemption }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <PictureRow picture={<Picture url={member.photoUrl} name={member.name} size={88} round />}>
          <AppText variant="heading">{member.name}</AppText>
          <AppText color="quiet">{member.memberNo}</AppText>
        </PictureRow>
      </Card>
      <Card>
        <AppText variant="heading">{benefit.title}</AppText>
        <CodeStatusBadge status={status} />
        <Fact label={t("points.counter.code")} value={code} />
        <Fact label={t("points.editor.endsAt")} value={formatDate(validUntil)} />
        {!!benefit.description && <AppText color="quiet">{benefit.description}</AppText>}
      </Card>
    </>
  );
}

function CodeEntry({ onFound }: { onFound: (redemption: CounterRedemption) => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(counterInput, { code: "" });
  const honoured = useHonouredCodes();
  const check = form.submit(async ({ code }) => onFound(await checkCode(code)));

  function checkScanned(code: string) {
    form.setValue("code", code);
    void check();
  }

  const header = (
    <>
      <ScanButton onScan={checkScanned} />
      <FormText
        control={form.control}
        name="code"
        label={t("points.counter.code")}
        hint={t("points.counter.hint")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={check}
      />
      {replyOf(form.failure)?.error === "NOT_FOUND" ? (
        <Notice tone="danger" text={t("points.counter.unknown")} />
      ) : (
        <ErrorNotice error={form.failure} />
      )}
      <Button writes label={t("points.counter.check")} busy={form.busy} onPress={check} />
      {!!honoured.items?.length && <AppText variant="heading">{t("points.counter.honoured")}</AppText>}
    </>
  );
  return (
    <Screen list title={t("points.counter.title")}>
      <PagedList
        pages={honoured}
        header={header}
        empty={t("points.counter.empty")}
        renderItem={(redemption) => <HonouredCode redemption={redemption} />}
      />
    </Screen>
  );
}

function FoundCode({ found, onNext }: { found: CounterRedemption; onNext: () => void }) {
  const { t } = useTranslation();
  const markUsed = useMarkUsed();
  const [redemption, setRedemption] = useState(found);
  const [markedHere, setMarkedHere] = useState(false);
  const { code, status, usedAt } = redemption;
  const usable = status === "issued";
  // Back leads to the next code, and not out of the counter.
  usePreventRemove(true, onNext);

  async function mark() {
    setRedemption(await markUsed.run({ body: { code } }));
    setMarkedHere(true);
  }

  // Another counter, or the member, may have come first. Any failure stays on the screen as `markUsed.error`.
  const lookAgain = (error: unknown) =>
    isRefusal(error) ? checkCode(code).then(setRedemption, () => undefined) : undefined;

  const footer = (
    <>
      {usable && <ErrorNotice error={markUsed.error} />}
      {usable && (
        <Button
          writes
          label={t("points.counter.markUsed")}
          busy={markUsed.busy}
          onPress={() => mark().catch(lookAgain)}
        />
      )}
      <Button kind="secondary" label={t("points.counter.next")} onPress={onNext} />
    </>
  );
  const refusal = usedAt ? t("points.counter.alreadyUsed", { date: formatDateTime(usedAt) }) : t("points.counter.dead");
  return (
    <Screen title={t("points.counter.title")} footer={footer}>
      {usable ? (
        <AppText>{t("points.counter.valid")}</AppText>
      ) : (
        <Notice tone={markedHere ? "good" : "danger"} text={markedHere ? t("points.counter.done") : refusal} />
      )}
      <HeldCode redemption={redemption} />
    </Screen>
  );
}

export default function CounterScreen() {
  const [found, setFound] = useState<CounterRedemption>();
  return found ? <FoundCode found={found} onNext={() => setFound(undefined)} /> : <CodeEntry onFound={setFound} />;
}
