import { useTranslation } from "react-i18next";
import { useDataDownload } from "../../api/account.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";

export default function DownloadDataScreen() {
  const { t } = useTranslation();
  const download = useDataDownload();
  const title = t("account.download.title");
  return (
    <Screen
      title={title}
      footer={<Button writes label={title} busy={download.busy} onPress={() => download.save({}, "my-data.json")} />}
    >
      <Card>
        <AppText>{t("account.download.contents")}</AppText>
      </Card>
      <Notice text={t("account.download.caution")} />
    </Screen>
  );
}
