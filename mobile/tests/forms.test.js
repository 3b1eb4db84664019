import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import * as v from "valibot";
import { FormChoice, FormDialog, FormText, SubmitButton } from "../src/components/Common";
import { useSchemaForm } from "../src/hooks/useSchemaForm";
import { Stack } from "../src/navigation/Stack";
import { ApiError } from "../src/services/client";
import { fill, press, renderPart } from "./support/render";

const schema = v.object({ name: v.pipe(v.string(), v.trim(), v.nonEmpty("Enter a name.")), bins: v.array(v.string()) });
const bins = ["A1", "B2"].map((bin) => ({ value: bin, label: bin }));

function TestForm(props) {
  const form = useSchemaForm({ schema, defaultValues: { name: "", bins: [] }, ...props });
  return (
    <>
      <FormText form={form} name="name" label="Name" />
      <FormChoice multiple form={form} name="bins" label="Bins" options={bins} />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

async function submitFailing(error) {
  const onSubmit = jest.fn().mockRejectedValueOnce(error);
  await renderPart(<TestForm onSubmit={onSubmit} />);
  await fill({ Name: "Bolt" });
  await press("Save");
  return onSubmit;
}

test("a form shows its problem until it is fixed, and then sends the parsed values once for three taps", async () => {
  const onSubmit = jest.fn();
  await renderPart(<TestForm onSubmit={onSubmit} />);
  await press("Save");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();

  await fill({ Name: " Bolt " });
  expect(screen.queryByText("Enter a name.")).toBeNull();
  await press(/^Bins/);
  for (const bin of ["A1", "B2", "A1"]) await press(bin, "checkbox");
  await press("Done");
  const save = screen.getByRole("button", { name: "Save" });
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(save)));
  expect(onSubmit.mock.calls).toEqual([[{ name: "Bolt", bins: ["B2"] }]]);
});

test("the server's word on a field shows beside it until that field changes", async () => {
  await submitFailing(new ApiError({ status: 422, code: "invalid", message: "Invalid.", details: { name: "Taken." } }));
  expect(await screen.findByText("Taken.")).toBeOnTheScreen();
  expect(screen.queryByText("Invalid.")).toBeNull();
  await fill({ Name: "Nut" });
  expect(screen.queryByText("Taken.")).toBeNull();
});

test("with no connection the form keeps its values, and Retry sends them", async () => {
  const onSubmit = await submitFailing(new ApiError({ status: 0, code: "unreachable" }));
  await press("Retry");
  expect(onSubmit).toHaveBeenNthCalledWith(2, { name: "Bolt", bins: [] });
  expect(screen.queryByText(/did not answer/)).toBeNull();
});

test("a problem with a field that is not on screen is still shown", async () => {
  await renderPart(
    <TestForm
      schema={v.object({ hidden: v.string("Pick one.") })}
      defaultValues={{ name: "", bins: [], hidden: null }}
    />,
  );
  await press("Save");
  expect(screen.getByText("Pick one.")).toBeOnTheScreen();
});

test("a form in a dialog asks about its text in that same dialog, also on Back, and turns with the phone", async () => {
  const onClose = jest.fn();
  function TestDialog() {
    const form = useSchemaForm({ schema, defaultValues: { name: "", bins: [] } });
    return (
      <FormDialog form={form} title="Rename" onClose={onClose}>
        <FormText form={form} name="name" label="Name" />
      </FormDialog>
    );
  }
  const navigation = createNavigationContainerRef();
  await renderPart(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: "Home" }, { name: "Form" }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={TestDialog} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fill({ Name: "Bolt" });
  await press("Close");
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bolt");
  await act(async () => navigation.goBack());
  await press("Discard");
  expect(onClose).toHaveBeenCalledTimes(1);
});
