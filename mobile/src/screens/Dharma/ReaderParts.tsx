import { useTranslation } from "react-i18next";
import MagnifyingGlassMinusIcon from "react-native-heroicons/outline/MagnifyingGlassMinusIcon";
import MagnifyingGlassPlusIcon from "react-native-heroicons/outline/MagnifyingGlassPlusIcon";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/Button";
import { chooseReading, FONT_SIZE, useReading } from "../../store/reading.store";
import { textSize } from "../../theme/typography";

/** Tall enough for the marks above and below Devanagari and Gujarati letters. */
const LINE_HEIGHT = 1.6;

export const useReadingStyle = () => textSize(useReading().fontSize, LINE_HEIGHT);

export function FontSizeButtons() {
  const { t } = useTranslation();
  const { fontSize } = useReading();
  return (
    <>
      <IconButton
        icon={MagnifyingGlassMinusIcon}
        label={t("directory.dharma.smaller")}
        disabled={fontSize <= FONT_SIZE.min}
        onPress={() => chooseReading({ fontSize: fontSize - FONT_SIZE.step })}
      />
      <IconButton
        icon={MagnifyingGlassPlusIcon}
        label={t("directory.dharma.larger")}
        disabled={fontSize >= FONT_SIZE.max}
        onPress={() => chooseReading({ fontSize: fontSize + FONT_SIZE.step })}
      />
    </>
  );
}

export const Source = ({ text }: { text: string | null }) =>
  !!text && (
    <AppText variant="small" color="quiet" selectable>
      {text}
    </AppText>
  );
