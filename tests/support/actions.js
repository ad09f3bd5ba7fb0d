import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

/** Also waits for the promise that the press handler returns, such as a form's submission. */
async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

/** Waits for an enabled control with this role and accessible name, and presses it. */
export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl("button", name);

export const openTab = (name) => pressControl("tab", name);

export const pressBackKey = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

export async function pressDialogButton(name) {
  const actions = await screen.findByTestId("common-dialog-actions");
  await pressElement(within(actions).getByRole("button", { name }));
}

/** Waits for the text input with this accessibility label. */
export async function findField(label) {
  const elements = await screen.findAllByLabelText(label);
  return elements.find((element) => element.type === "TextInput");
}

export async function fillField(label, text) {
  const field = await findField(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pullToRefresh() {
  const { refreshControl } = screen.getByTestId("common-screen-scroll").props;
  await act(async () => {
    refreshControl.props.onRefresh();
  });
}

export async function submitSignInForm({ username, password }) {
  await fillField("Username", username);
  await fillField("Password", password);
  await pressButton("Sign in");
}

/** Signs in from Welcome. */
export async function signIn(credentials) {
  await pressButton("Sign in");
  await submitSignInForm(credentials);
}

/** Accepts the defaults of wizard steps 1 to 3. */
export async function continueToInstallStep() {
  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Continue");
  await screen.findByText("Step 4 of 4");
}

export function pressInstallButton() {
  return pressButton(Platform.select({ ios: "Download profile", android: "Install profile" }));
}

/** Completes wizard step 4. */
export async function installProfile() {
  await pressInstallButton();
  if (Platform.OS === "ios") await pressButton("I’ve installed it");
  await screen.findByText("You’re all set");
}

export async function openAccountLink(name) {
  await openTab("Account");
  await pressButton(name);
}

export async function signOut() {
  await openAccountLink("Sign out");
  await pressDialogButton("Sign out");
  await screen.findByText("Your Wi-Fi, all over town");
}

export async function submitCredentialRequest({ customerId, email }) {
  await pressButton("I need credentials");
  await fillField("Customer ID or national ID", customerId);
  await fillField("Email", email);
  await pressControl("checkbox", /^I agree/);
  await pressButton("Request credentials");
}

export async function submitPasswordChange(
  currentPassword,
  newPassword,
  confirmation = newPassword,
) {
  await fillField("Current password", currentPassword);
  await fillField("New password", newPassword);
  await fillField("Confirm new password", confirmation);
  await pressButton("Change password");
}

export async function submitMessage(body) {
  await fillField("Message", body);
  await fillField("Reply email", "reply@example.com");
  await pressButton("Send");
}
