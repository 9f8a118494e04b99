import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import ChevronLeftIcon from "react-native-heroicons/outline/ChevronLeftIcon";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import XMarkIcon from "react-native-heroicons/outline/XMarkIcon";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { absoluteUrl } from "../../api/client";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { Tappable } from "../../components/Tappable";
import { RemoteImage } from "../../device/RemoteImage";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";

interface ViewerProps {
  urls: string[];
  index: number;
  /** Null closes it. */
  onShow: (index: number | null) => void;
}

function PhotoViewer({ urls, index, onShow }: ViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const position = t("feed.photo.position", { number: index + 1, total: urls.length });
  const close = () => onShow(null);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={position} onRequestClose={close}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row spread style={styles.bar}>
          <AppText variant="heading">{position}</AppText>
          <IconButton icon={XMarkIcon} color="text" label={t("common.close")} onPress={close} />
        </Row>
        <View style={styles.photo}>
          <RemoteImage uri={absoluteUrl(urls[index] ?? "")} label={position} fit="contain" />
        </View>
        {urls.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              icon={ChevronLeftIcon}
              label={t("feed.photo.previous")}
              disabled={index === 0}
              onPress={() => onShow(index - 1)}
            />
            <IconButton
              icon={ChevronRightIcon}
              label={t("feed.photo.next")}
              disabled={index === urls.length - 1}
              onPress={() => onShow(index + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

/** Thumbnails, each of which opens in full. */
export function PhotoGrid({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;
  const columns = urls.length === 4 ? 2 : Math.min(urls.length, 3);
  return (
    <Row wrap gap="none" style={styles.grid}>
      {urls.map((url, index) => (
        <Tappable
          key={url}
          aria-label={t("feed.photo.open", { number: index + 1 })}
          onPress={() => setOpened(index)}
          style={[styles.cell, { width: `${100 / columns}%` }]}
        >
          <Picture url={url} name="" aspectRatio={columns === 1 ? 4 / 3 : 1} />
        </Tappable>
      ))}
      {opened !== null && <PhotoViewer urls={urls} index={opened} onShow={setOpened} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs / 2 },
  cell: { padding: space.xs / 2 },
  viewer: { flex: 1, backgroundColor: colors.page },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  photo: { flex: 1 },
});
