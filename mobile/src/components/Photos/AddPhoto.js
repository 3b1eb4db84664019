import { Linking, StyleSheet } from "react-native";
import { t } from "../../i18n";
import { ErrorNotice, Notice, Row, SmallButton } from "../Common";

/** The camera and library buttons of a `usePhotoCapture`, while there is `room`, and whatever went wrong. */
export function AddPhoto({ capture, room }) {
  const { problems = [], isPreparing } = capture;
  const isDenied = problems.some(({ reason }) => reason === "cameraDenied");
  const describe = ({ reason, fileName }) => t(`photos.problems.${fileName ? "unreadableFile" : reason}`, { fileName });
  const messages = new Set(problems.filter(({ reason }) => reason).map(describe));
  const button = (label, icon, onPress) => (
    <SmallButton style={styles.button} disabled={isPreparing} {...{ label, icon, onPress }} />
  );
  // Not awaited: some browsers never say that their picker was closed.
  const pickFrom = (source) => () => void capture.start(source, room);
  return (
    <>
      {[...messages].map((message) => (
        <Notice key={message} tone={isDenied ? "caution" : "bad"} message={message} />
      ))}
      <ErrorNotice error={problems.find(({ reason }) => !reason)} />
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
