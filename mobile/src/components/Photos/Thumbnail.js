import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { usePhotoSource } from "../../hooks/usePhotos";
import { t } from "../../i18n";
import { toneColors } from "../../styles/palettes";
import { radius, size } from "../../styles/tokens";
import { Icon, Touchable } from "../Common";
import { describeState } from "./photoStates";

function StateMark({ photo }) {
  const styles = useStyles();
  const { icon, tone } = describeState(photo);
  return (
    <View style={[styles.mark, { backgroundColor: toneColors(useColors(), tone).ground }]}>
      <Icon name={icon} size={12} tone={tone} />
    </View>
  );
}

/** A photo as a square: `side` points wide, or as wide as its parent. With `marked`, a corner shows that it waits. */
export function Thumbnail({ photo, side, icon = "image", marked }) {
  const styles = useStyles();
  const { source, onError } = usePhotoSource(photo.id, "thumb");
  return (
    <View aria-hidden style={[styles.square, side ? { width: side } : styles.wide]}>
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          alt=""
          onError={onError}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} />
      )}
      {marked && photo.state !== "uploaded" && <StateMark photo={photo} />}
    </View>
  );
}

/** A thumbnail that opens the viewer. `photo` also has its `itemId`, and any `transactionId` or `componentId`. */
export function ThumbnailButton({ photo, name, side = size.touch, style, ...props }) {
  const navigation = useNavigation();
  const { id: photoId, itemId, transactionId, componentId, state } = photo;
  const params = {
    itemId,
    photoId,
    ...(transactionId && { transactionId }),
    ...(componentId && { componentId }),
    ...(state === "draft" && { draft: "true" }),
  };
  return (
    <Touchable
      style={style}
      label={t("photos.labelled", { name, state: describeState(photo).label })}
      onPress={() => navigation.navigate("PhotoViewer", params)}
    >
      <Thumbnail photo={photo} side={side} {...props} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  square: {
    // A browser drops a click whose target is swapped, as the icon is for the photo.
    pointerEvents: "none",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.small,
    backgroundColor: colors.tint,
  },
  wide: { width: "100%", borderRadius: radius.control },
  mark: { position: "absolute", right: 2, bottom: 2, padding: 3, borderRadius: radius.round },
}));
