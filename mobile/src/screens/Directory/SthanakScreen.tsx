import { formatPhone } from "@hub/contract/phone";
import type { Sthanak } from "@hub/contract/sthanaks";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import MapPinIcon from "react-native-heroicons/outline/MapPinIcon";
import PhoneIcon from "react-native-heroicons/outline/PhoneIcon";
import { useSthanaks } from "../../api/directory.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Empty, QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { callPhone } from "../../device/links";
import { openMap } from "../../device/maps";
import { formatCity } from "../../format/places";
import { useParams } from "../../navigation/hooks";
import { useIsTextLarge } from "../../theme/large-text";

function SthanakDetails({ sthanak: { name, address, city, lat, lng, contacts } }: { sthanak: Sthanak }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <>
      <Card>
        <AppText variant="heading">{name}</AppText>
        <AppText selectable>{`${address}, ${formatCity(city)}`}</AppText>
        <Button
          kind="secondary"
          icon={MapPinIcon}
          label={t("directory.openMap")}
          onPress={() => openMap({ lat, lng, address: `${address}, ${city}` })}
        />
      </Card>
      {contacts.length > 0 && <AppText variant="heading">{t("directory.sthanaks.contacts")}</AppText>}
      {contacts.map(({ label, phone }, index) => (
        <Card key={index}>
          <Row wrap spread>
            <Column gap="none" style={[styles.contact, isTextLarge && styles.wholeLine]}>
              <AppText variant="strong">{label}</AppText>
              <AppText selectable>{formatPhone(phone)}</AppText>
            </Column>
            <Button
              icon={PhoneIcon}
              label={t("common.call")}
              spokenLabel={t("directory.callContact", { label })}
              onPress={() => callPhone(phone)}
            />
          </Row>
        </Card>
      ))}
    </>
  );
}

export default function SthanakScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"Sthanak">();
  return (
    <Screen title={t("directory.sthanaks.detail")}>
      <QueryState query={useSthanaks()}>
        {(sthanaks) => {
          const sthanak = sthanaks.find((listed) => listed.id === id);
          return sthanak ? <SthanakDetails sthanak={sthanak} /> : <Empty text={t("errors.NOT_FOUND")} />;
        }}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contact: { flexGrow: 1, flexShrink: 1, flexBasis: "50%" },
  wholeLine: { flexBasis: "100%" },
});
