import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { lockDevice } from "../../stores/sharedDevice";
import { hasUnsavedInput } from "../../stores/unsavedInput";
import { radius } from "../../styles/tokens";
import { Icon, Initial, Touchable } from "../Common";
import { DiscardQuestion } from "../Common/DiscardQuestion";

/** The clerk's initial in the top bar, which locks the device for the next one. */
export function SwitchButton({ name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Touchable
        label={t("shared.switchFrom", { name })}
        onPress={() => (hasUnsavedInput() ? setAsking(true) : lockDevice())}
      >
        <Initial name={name} />
        <View style={styles.badge}>
          <Icon name="lock" size={12} />
        </View>
      </Touchable>
      <DiscardQuestion visible={isAsking} onConfirm={lockDevice} onCancel={() => setAsking(false)} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    padding: 4,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
