import { useState } from "react";
import { useTranslation } from "react-i18next";
import XMarkIcon from "react-native-heroicons/outline/XMarkIcon";
import { useStoreSearch } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button, IconButton } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Field } from "../../components/Field";
import { Column, Row } from "../../components/Layout";
import { MenuRow } from "../../components/MenuRow";
import { Empty, QueryState } from "../../components/QueryState";
import { SearchField } from "../../components/SearchField";
import { formatCity } from "../../format/places";
import { StoreBadge } from "../Stores/StatusBadges";

const STORES_SUGGESTED = 6;

interface Partner {
  id: string;
  name: string;
}

function StoreSearch({ onPick }: { onPick: (store: Partner) => void }) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const stores = useStoreSearch({ q });
  return (
    <>
      <SearchField label={t("points.editor.findStore")} onSearch={setQ} />
      <QueryState query={stores}>
        {() =>
          stores.items?.length ? (
            <Column gap="none">
              {stores.items.slice(0, STORES_SUGGESTED).map(({ id, name, city, status }) => (
                <MenuRow
                  key={id}
                  label={`${name}, ${formatCity(city)}`}
                  trailing={status !== "active" && <StoreBadge status={status} />}
                  onPress={() => onPick({ id, name })}
                />
              ))}
            </Column>
          ) : (
            <Empty text={t("points.editor.noStoreFound")} />
          )
        }
      </QueryState>
    </>
  );
}

export function PartnerField({
  value,
  onChange,
}: {
  value: Partner | null;
  onChange: (store: Partner | null) => void;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const cancel = <Button kind="plain" label={t("common.cancel")} onPress={close} />;

  function pick(store: Partner) {
    close();
    onChange(store);
  }

  return (
    <Field label={t("points.editor.partner")} hint={t("points.editor.partnerHint")}>
      {value ? (
        <Row spread gap="sm">
          <AppText>{value.name}</AppText>
          <IconButton icon={XMarkIcon} label={t("points.editor.removePartner")} onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Button kind="secondary" label={t("points.editor.choosePartner")} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Dialog title={t("points.editor.choosePartner")} footer={cancel} onClose={close}>
          <StoreSearch onPick={pick} />
        </Dialog>
      )}
    </Field>
  );
}
