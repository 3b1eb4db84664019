import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { newId } from "../src/platform/ids";
import { keptInFrame, zoomedAbout } from "../src/screens/photos/zoom";
import { params, signIn, uploaded } from "./support/photos";
import { renderScreen } from "./support/render";

describe("the viewer", () => {
  const perform = (gesture, event) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(gesture), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1 },
        event,
        { ...event, state: State.END },
      ]),
    );

  test("a swipe turns to the next photo, unless the photo is zoomed", async () => {
    const photos = [uploaded(), uploaded()].sort((a, b) => a.id.localeCompare(b.id));
    await signIn({ photos });
    await renderScreen("PhotoViewer", { params: { ...params, photoId: photos[0].id } });
    await screen.findByRole("button", { name: "Zoom in" });
    await perform("pan", { translationX: -200 });
    await screen.findByLabelText("Photo 2 of 2");
    fireEvent(screen.getByTestId("photo-stage"), "layout", { nativeEvent: { layout: { width: 400, height: 600 } } });
    await perform("pinch", { scale: 2 });
    await screen.findByRole("button", { name: "Zoom out" });
    await perform("pan", { translationX: 200 });
    expect(screen.getByLabelText("Photo 2 of 2")).toBeTruthy();
  });

  test("zooming keeps the point under the fingers, and dragging stops at the photo's edge", () => {
    expect(zoomedAbout({ scale: 1, x: 0, y: 0 }, 2, { x: 50, y: -20 })).toEqual({ scale: 2, x: -50, y: 20 });
    const [frame, photo] = [
      { width: 400, height: 800 },
      { width: 1600, height: 1200 },
    ];
    expect(keptInFrame({ scale: 2, x: 999, y: 999 }, frame, photo)).toEqual({ scale: 2, x: 200, y: 0 });
  });

  test("a photo that is not there says so", async () => {
    await signIn();
    await renderScreen("PhotoViewer", { params: { ...params, photoId: newId() } });
    await screen.findByText("This photo is no longer here.");
  });
});
