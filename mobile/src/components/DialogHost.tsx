import { reasonBody } from "@hub/contract/fields";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuestion, type OpenQuestion } from "../store/dialog.store";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ErrorNotice } from "./Notice";
import { TextField } from "./TextField";

function QuestionDialog({ question }: { question: OpenQuestion }) {
  const { t } = useTranslation();
  const { reasonRequest, answer } = question;
  const [reason, setReason] = useState("");
  const [problem, setProblem] = useState<string>();
  const sending = useMutation({ mutationFn: reasonRequest?.send });

  function submit() {
    if (!reasonRequest) return answer(true);
    const issue = reasonBody.safeParse({ reason }).error?.issues[0];
    setProblem(issue?.message);
    if (!issue) sending.mutate(reason, { onSuccess: () => answer(true) });
  }

  function cancel() {
    if (!sending.isPending) answer(false);
  }

  const footer = (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        writes={!!reasonRequest}
        kind={question.destructive ? "danger" : "primary"}
        label={question.confirmLabel}
        busy={sending.isPending}
        onPress={submit}
      />
      <Button
        kind="plain"
        label={question.cancelLabel ?? t("common.cancel")}
        disabled={sending.isPending}
        onPress={cancel}
      />
    </>
  );
  return (
    <Dialog title={question.title} footer={footer} onClose={cancel}>
      {question.message && <AppText>{question.message}</AppText>}
      {reasonRequest && (
        <TextField
          label={reasonRequest.fieldLabel}
          value={reason}
          onChange={setReason}
          problem={problem}
          multiline
          autoFocus
        />
      )}
    </Dialog>
  );
}

/** Draws the question of `confirm` or `askReason`. */
export function DialogHost() {
  const question = useQuestion((state) => state.question);
  return question && <QuestionDialog key={question.title} question={question} />;
}
