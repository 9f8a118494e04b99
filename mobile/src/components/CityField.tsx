import { suggestCities } from "@hub/contract/cities";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCity } from "../format/places";
import { Button } from "./Button";
import { Chip } from "./Chips";
import { Dialog } from "./Dialog";
import type { FieldProps } from "./Field";
import { Column, Row } from "./Layout";
import { TextField, type InputProps } from "./TextField";

function Suggestions({ cities, onPick }: { cities: string[]; onPick: (city: string) => void }) {
  return (
    <Row wrap gap="sm">
      {cities.map((city) => (
        <Chip key={city} label={formatCity(city)} onPress={() => onPick(city)} />
      ))}
    </Row>
  );
}

/** Suggests listed cities from any of their names; any other city may be typed. */
export function CityField(props: FieldProps & InputProps) {
  const cities = props.value ? suggestCities(props.value).slice(0, 4) : [];
  const settled = cities.some((city) => [city, formatCity(city)].includes(props.value));
  return (
    <Column gap="sm">
      <TextField autoCapitalize="words" autoCorrect={false} {...props} />
      {cities.length > 0 && !settled && (
        <Suggestions cities={cities} onPick={(city) => props.onChange(formatCity(city))} />
      )}
    </Column>
  );
}

/** A chip that narrows a list to one city. Undefined means all. */
export function CityFilter({ city, onChange }: { city?: string; onChange: (city?: string) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const suggested = suggestCities(typed ?? "").slice(0, 8);

  function pick(picked?: string) {
    setTyped(null);
    onChange(picked);
  }

  return (
    <>
      <Chip label={`${city ? formatCity(city) : t("common.allCities")} ▾`} onPress={() => setTyped("")} />
      {typed !== null && (
        <Dialog title={t("common.chooseCity")} onClose={() => setTyped(null)}>
          <TextField
            label={t("common.city")}
            value={typed}
            onChange={setTyped}
            maxLength={60}
            onSubmitEditing={() => pick(typed.trim() || undefined)}
          />
          <Suggestions cities={suggested.length > 0 ? suggested : [typed.trim()]} onPick={pick} />
          <Button kind="secondary" label={t("common.allCities")} onPress={() => pick(undefined)} />
          <Button kind="plain" label={t("common.cancel")} onPress={() => setTyped(null)} />
        </Dialog>
      )}
    </>
  );
}
