import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMemberSearch } from "../../api/points-admin.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { ScanButton } from "../../device/ScanButton";
import { MemberLink } from "./MemberCard";

export default function MembersScreen() {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [role, setRole] = useState<"admin">();
  const [scanned, setScanned] = useState<string>();
  const members = useMemberSearch(scanned ? { q: scanned } : { q, role });
  const roles = [
    { value: undefined, label: t("common.all") },
    { value: "admin" as const, label: t("points.members.admins") },
  ];

  const header = scanned ? (
    <Button kind="secondary" label={t("points.members.showAll")} onPress={() => setScanned(undefined)} />
  ) : (
    <>
      <SearchField label={t("points.members.search")} onSearch={setQ} />
      <ScanButton onScan={setScanned} />
      <Choices label={t("points.members.title")} options={roles} value={role} onChange={setRole} />
    </>
  );
  return (
    <Screen list title={t("points.members.title")}>
      <PagedList
        pages={members}
        header={header}
        empty={t("points.members.empty")}
        renderItem={(member) => <MemberLink member={member} />}
      />
    </Screen>
  );
}
