import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ArrowLeftIcon from "react-native-heroicons/outline/ArrowLeftIcon";
import CameraIcon from "react-native-heroicons/outline/CameraIcon";
import PhotoIcon from "react-native-heroicons/outline/PhotoIcon";
import TrashIcon from "react-native-heroicons/outline/TrashIcon";
import { pickPhotos, type PhotoSource, type PickedPhotos } from "../device/photos";
import { SettingsButton } from "../device/SettingsButton";
import { useUploads, type Photo } from "../forms/photo-uploads";
import { TOUCH_TARGET } from "../theme/metrics";
import { Button, IconButton } from "./Button";
import { Field, type FieldProps } from "./Field";
import { Column, Row } from "./Layout";
import { Notice } from "./Notice";
import { Picture } from "./Picture";
import { ProgressBar } from "./ProgressBar";

const TILE = 2 * TOUCH_TARGET;

interface Props extends FieldProps {
  value: Photo[];
  onChange: (photos: Photo[]) => void;
  max: number;
}

/** Picks, compresses, orders and removes photos. The form uploads them on saving, by `uploadPhotos`. */
export function PhotoPicker({ value, onChange, max, ...field }: Props) {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<PickedPhotos["trouble"]>();
  const progress = useUploads((state) => state.progress);
  // A single photo is replaced; more are added to.
  const kept = max === 1 ? [] : value;

  async function add(source: PhotoSource) {
    const picked = await pickPhotos(source, max - kept.length);
    setTrouble(picked.trouble);
    if (picked.photos.length > 0) onChange([...kept, ...picked.photos.map(({ uri }) => uri)]);
  }

  const without = (index: number) => value.filter((_, other) => other !== index);
  const movedEarlier = (photo: Photo, index: number) => [
    ...without(index).slice(0, index - 1),
    photo,
    ...without(index).slice(index - 1),
  ];

  return (
    <Field {...field}>
      <Row wrap gap="sm" style={styles.tiles}>
        {value.map((photo, index) => {
          const number = index + 1;
          const fraction = progress[photo];
          return (
            <Column key={`${index} ${photo.slice(-40)}`} gap="none">
              <Picture url={photo} name={t("photos.numbered", { number })} size={TILE} />
              {fraction !== undefined && <ProgressBar label={t("photos.uploading", { number })} fraction={fraction} />}
              <Row gap="none" style={styles.controls}>
                {index > 0 && (
                  <IconButton
                    icon={ArrowLeftIcon}
                    label={t("photos.moveEarlier", { number })}
                    onPress={() => onChange(movedEarlier(photo, index))}
                  />
                )}
                <IconButton
                  icon={TrashIcon}
                  label={t("photos.remove", { number })}
                  onPress={() => onChange(without(index))}
                />
              </Row>
            </Column>
          );
        })}
      </Row>
      {kept.length < max && (
        <Row wrap gap="sm">
          <Button grow kind="secondary" icon={PhotoIcon} label={t("photos.gallery")} onPress={() => add("gallery")} />
          <Button grow kind="secondary" icon={CameraIcon} label={t("photos.camera")} onPress={() => add("camera")} />
        </Row>
      )}
      {trouble && (
        <Notice tone="waiting" text={t(`photos.${trouble}`, { max })}>
          {trouble === "denied" && <SettingsButton />}
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: "flex-start" }, controls: { justifyContent: "center" } });
