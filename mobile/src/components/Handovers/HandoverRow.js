import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { ListRow, Text } from "../Common";

const LINES_SHOWN = 6;

/** A handover as one row of a list, which opens it. `texts` has one for each line. */
export function HandoverRow({ handoverId, texts, children, ...row }) {
  const navigation = useNavigation();
  const hidden = texts.length - LINES_SHOWN;
  const shown = hidden > 1 ? [...texts.slice(0, LINES_SHOWN), t("counter.handover.more", { count: hidden })] : texts;
  return (
    <ListRow icon="layers" onPress={() => navigation.navigate("Handover", { handoverId })} {...row}>
      {shown.map((text, at) => (
        <Text key={at} variant="small">
          {text}
        </Text>
      ))}
      {children}
    </ListRow>
  );
}
