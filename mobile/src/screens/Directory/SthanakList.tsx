import { useMemo, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useSthanaks } from "../../api/directory.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { SearchField } from "../../components/SearchField";
import { formatCity } from "../../format/places";
import { useAppNavigation } from "../../navigation/hooks";
import { sthanakFinder } from "./sthanak-search";

/** Children go above the search box. */
export function SthanakList({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSthanaks();
  const [typed, setTyped] = useState("");
  const find = useMemo(() => sthanakFinder(query.data ?? []), [query.data]);
  const items = useMemo(() => find(typed), [find, typed]);
  return (
    <PagedList
      pages={{ ...query, items }}
      header={
        <>
          {children}
          <SearchField label={t("directory.sthanaks.search")} onSearch={setTyped} />
        </>
      }
      empty={t(typed ? "directory.sthanaks.noMatch" : "directory.sthanaks.empty")}
      renderItem={({ id, name, address, city }) => (
        <Card onPress={() => navigation.navigate("Sthanak", { id })}>
          <AppText variant="strong">{name}</AppText>
          <AppText color="quiet">{`${address}, ${formatCity(city)}`}</AppText>
        </Card>
      )}
    />
  );
}
