import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import { Button, ErrorNotice, Notice, Row } from "../Common";

/** The camera and library buttons of a `usePhotoCapture`, while there is `room`, and whatever went wrong. */
export function AddPhoto({ capture, room }) {
  const { t } = useTranslation();
  const { error, isPreparing } = capture;
  const isDenied = error?.reason === "cameraDenied";
  const button = (label, icon, onPress) => (
    <Button compact variant="secondary" style={styles.button} disabled={isPreparing} {...{ label, icon, onPress }} />
  );
  // Not awaited: some browsers never say that their picker was closed.
  const pickFrom = (source) => () => void capture.start(source, room);
  return (
    <>
      {error?.reason ? (
        <Notice tone={isDenied ? "caution" : "bad"} message={t(`photos.problems.${error.reason}`)} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {room > 0 && (
        <Row wrap gap="sm">
          {button(t("photos.take"), "camera", pickFrom("camera"))}
          {button(t("photos.choose"), "image", pickFrom("library"))}
          {isDenied && button(t("photos.openSettings"), "settings", () => Linking.openSettings())}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 52 } });
