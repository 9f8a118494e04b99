import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import QrCodeIcon from "react-native-heroicons/outline/QrCodeIcon";
import { Button } from "../components/Button";
import { Dialog } from "../components/Dialog";
import { Notice } from "../components/Notice";
import { showToast } from "../store/toast.store";
import { SettingsButton } from "./SettingsButton";

export function ScanButton({ onScan }: { onScan: (text: string) => void }) {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions();
  const [stage, setStage] = useState<"idle" | "scanning" | "denied">("idle");
  const reported = useRef(false);
  const close = () => setStage("idle");

  async function open() {
    reported.current = false;
    setStage((await requestPermission()).granted ? "scanning" : "denied");
  }

  function report({ data }: { data: string }) {
    // The camera reports a code for every frame that holds it.
    if (reported.current) return;
    reported.current = true;
    close();
    onScan(data);
  }

  function giveUp() {
    close();
    showToast(t("common.unexpected"));
  }

  return (
    <>
      <Button kind="secondary" icon={QrCodeIcon} label={t("points.scanner.scan")} onPress={open} />
      {stage === "denied" && (
        <Notice tone="waiting" text={t("points.scanner.denied")}>
          <SettingsButton />
        </Notice>
      )}
      {stage === "scanning" && (
        <Dialog title={t("points.scanner.scan")} onClose={close}>
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
            onBarcodeScanned={report}
            onMountError={giveUp}
            style={styles.camera}
          />
          <Button kind="plain" label={t("common.cancel")} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ camera: { width: "100%", aspectRatio: 1 } });
