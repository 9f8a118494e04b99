import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStoreSearch } from "../../api/stores.api";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Field } from "../../components/Field";
import { MenuRow } from "../../components/MenuRow";
import { QueryState } from "../../components/QueryState";
import { SearchField } from "../../components/SearchField";
import { formatCity } from "../../format/places";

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
          stores.items
            ?.slice(0, STORES_SUGGESTED)
            .map(({ id, name, city }) => (
              <MenuRow key={id} label={`${name}, ${formatCity(city)}`} onPress={() => onPick({ id, name })} />
            ))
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

  function pick(store: Partner | null) {
    setOpen(false);
    onChange(store);
  }

  return (
    <Field label={t("points.editor.partner")} hint={t("points.editor.partnerHint")}>
      <Button kind="secondary" label={value?.name ?? t("points.editor.noPartner")} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t("points.editor.partner")} onClose={() => setOpen(false)}>
          <StoreSearch onPick={pick} />
          <Button kind="plain" label={t("points.editor.noPartner")} onPress={() => pick(null)} />
        </Dialog>
      )}
    </Field>
  );
}
