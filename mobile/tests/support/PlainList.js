import { Fragment, useImperativeHandle } from "react";
import { ScrollView } from "react-native";

/** Stands in for FlashList, which draws nothing until it has measured itself. FlatList would draw on by a timer. */
export function PlainList({ ref, role, data, renderItem, keyExtractor, ...parts }) {
  useImperativeHandle(ref, () => ({ scrollToIndex() {}, scrollToOffset() {} }));
  return (
    <ScrollView role={role}>
      {parts.ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {data.length === 0 && parts.ListEmptyComponent}
      {parts.ListFooterComponent}
    </ScrollView>
  );
}
