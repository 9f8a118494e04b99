import { t } from "i18next";
import { Component, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Column } from "../components/Layout";
import { restartApp } from "../device/releases";
import { colors } from "../theme/colors";
import { space } from "../theme/metrics";
import { reportCrash } from "./reports";

export class CrashBoundary extends Component<PropsWithChildren> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column grow role="alert" style={styles.page}>
        <AppText variant="title">{t("crash.title")}</AppText>
        <AppText>{t("crash.message")}</AppText>
        <Button label={t("crash.restart")} onPress={restartApp} />
      </Column>
    );
  }
}

const styles = StyleSheet.create({
  page: { justifyContent: "center", padding: space.xl, backgroundColor: colors.page },
});
