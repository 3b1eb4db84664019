import { ActivityIndicator, View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { t } from "../../i18n";
import { radius, space } from "../../styles/tokens";
import { IconButton, Pill, Row, Stack } from "../Common";
import { describeState } from "./photoStates";
import { ThumbnailButton } from "./Thumbnail";

/** Photos three to a row, each over its state. Drafts have a button that calls `onRemoveDraft`. */
export function PhotoGrid({ photos, isPreparing, onRemoveDraft }) {
  const styles = useStyles();
  const colors = useColors();
  if (!photos.length && !isPreparing) return null;

  function tile(photo, at) {
    const name = t("photos.numbered", { number: at + 1, total: photos.length });
    return (
      <Stack key={photo.id} gap="xs" style={styles.cell}>
        <ThumbnailButton photo={photo} name={name} side={null} />
        {photo.state === "draft" ? (
          <IconButton
            icon="x"
            label={t("photos.removeNamed", { name })}
            style={styles.remove}
            onPress={() => onRemoveDraft(photo)}
          />
        ) : (
          <Pill {...describeState(photo)} />
        )}
      </Stack>
    );
  }

  return (
    <Row wrap gap="sm" style={styles.grid}>
      {photos.map(tile)}
      {isPreparing && (
        <View style={[styles.cell, styles.preparing]}>
          <ActivityIndicator aria-label={t("photos.preparing")} color={colors.accent} />
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: "flex-start" },
  cell: { width: "31%", maxWidth: 128 },
  preparing: { aspectRatio: 1, justifyContent: "center", borderRadius: radius.control, backgroundColor: colors.tint },
  remove: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    width: 44,
    height: 44,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.page,
  },
}));
