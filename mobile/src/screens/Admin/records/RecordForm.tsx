import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useWrite } from "../../../api/hooks";
import { Button } from "../../../components/Button";
import { FormScreen } from "../../../forms/FormScreen";
import { changesOf } from "../../../forms/use-form";
import { useLeaveGuard } from "../../../forms/use-leave-guard";
import { confirm } from "../../../store/dialog.store";
import { showToast } from "../../../store/toast.store";
import type { RecordEndpoints } from "./record-endpoints";

interface Props<Valid, Body> extends PropsWithChildren {
  title: string;
  endpoints: RecordEndpoints & { create: { body: z.ZodType<unknown, Body> } };
  record?: { id: string };
  /** What the question before deleting calls the record. */
  name?: string;
  form: {
    submit(save: (values: Valid) => Promise<unknown>): () => void;
    failure: unknown;
    busy: boolean;
    edited: boolean;
  };
  toBody: (values: Valid) => NoInfer<Body | Promise<Body>>;
}

/** Adds a record, or saves only what was changed in one, or deletes it. Children are the fields. */
export function RecordForm<Valid, Body extends object>(props: Props<Valid, Body>) {
  const { title, record, name, form, toBody, children } = props;
  const endpoints: RecordEndpoints = props.endpoints;
  const { t } = useTranslation();
  const options = { refreshes: [endpoints.list.path] };
  const create = useWrite(endpoints.create, options);
  const update = useWrite(endpoints.update, options);
  const remove = useWrite(endpoints.remove, options);
  const leave = useLeaveGuard(form.edited);

  function finish(news: string) {
    showToast(news);
    leave();
  }

  const save = form.submit(async (values) => {
    const body = await toBody(values);
    await (record
      ? update.run({ params: { id: record.id }, body: changesOf<object>(record, body) })
      : create.run({ body }));
    finish(t("common.saved"));
  });

  async function askToDelete(id: string) {
    const agreed = await confirm({
      title: t("directory.editor.deleteQuestion"),
      message: t("directory.editor.deleteEffect", { name }),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) remove.fire({ params: { id } }, () => finish(t("directory.editor.deleted")));
  }

  return (
    <FormScreen title={title} form={form} onSave={save}>
      {children}
      {record && (
        <Button
          writes
          kind="danger"
          label={t("directory.editor.delete")}
          busy={remove.busy}
          onPress={() => askToDelete(record.id)}
        />
      )}
    </FormScreen>
  );
}
