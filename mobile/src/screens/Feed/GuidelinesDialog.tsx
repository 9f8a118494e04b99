import AsyncStorage from "@react-native-async-storage/async-storage";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useAppNavigation } from "../../navigation/hooks";
import { MEMBER_PREFIX } from "../../store/session.store";

const ACCEPTED_KEY = `${MEMBER_PREFIX}guidelinesAccepted`;

export const hasAcceptedGuidelines = async () => (await AsyncStorage.getItem(ACCEPTED_KEY)) !== null;

export function GuidelinesDialog({ onAccepted, onClose }: { onAccepted: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  async function accept() {
    await AsyncStorage.setItem(ACCEPTED_KEY, "yes");
    onClose();
    onAccepted();
  }

  function read() {
    onClose();
    navigation.navigate("Guidelines");
  }

  const buttons = (
    <>
      <Button writes label={t("feed.guidelines.accept")} onPress={accept} />
      <Button kind="plain" label={t("common.cancel")} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t("feed.guidelines.title")} footer={buttons} onClose={onClose}>
      <AppText>{t("feed.guidelines.summary")}</AppText>
      <Button kind="secondary" label={t("feed.guidelines.read")} onPress={read} />
    </Dialog>
  );
}
