import { Component } from "react";
import { t } from "../../i18n";
import { EmptyState } from "./EmptyState";
import { Fill } from "./Layout";

/** Keeps a fault in one screen from leaving the app blank. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Fill style={{ justifyContent: "center" }}>
        <EmptyState
          icon="alert-triangle"
          tone="caution"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.retry"), onPress: () => this.setState({ crashed: false }) }}
        />
      </Fill>
    );
  }
}
