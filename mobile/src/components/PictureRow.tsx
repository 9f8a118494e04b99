import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTextGrowth } from "../theme/typography";
import { Column, Row } from "./Layout";

const NARROWEST_WORDS = 140;

/** Lines of text beside a picture, or below it once large text would break their words. */
export function PictureRow({ picture, children }: PropsWithChildren<{ picture: ReactNode }>) {
  const flexBasis = NARROWEST_WORDS * useTextGrowth();
  return (
    <Row wrap>
      {picture}
      <Column gap="none" style={[styles.words, { flexBasis }]}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });
