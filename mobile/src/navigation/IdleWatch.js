import { StyleSheet, View } from "react-native";
import { noteInput } from "../actions/sharedDevice";

/** Tells a shared device that someone is still at it. */
export const IdleWatch = ({ children }) => (
  <View style={styles.app} onTouchStart={noteInput}>
    {children}
  </View>
);

const styles = StyleSheet.create({ app: { flex: 1 } });
