import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getAllScheduledNotificationsAsync, getPermissionsAsync } from "expo-notifications";

import { advanceTime } from "@/test/render-app";

import "./index";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { publisher: jest.requireActual("@/dev/example-publisher.json") } },
}));
jest.mock("expo-notifications", () => ({
  ...jest.createMockFromModule("expo-notifications"),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-widgets", () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));
jest.mock("react-native-android-widget");
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@/modules/store-billing", () => ({
  StoreBilling: { isSubscribed: async () => false, addListener: () => ({ remove: jest.fn() }) },
}));

it("launches a fresh install on the production services", async () => {
  jest.useFakeTimers();
  getPermissionsAsync.mockResolvedValue({ status: "undetermined", canAskAgain: true });
  getAllScheduledNotificationsAsync.mockResolvedValue([]);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await advanceTime(0);
  await advanceTime();
  expect(screen.getByRole("button", { name: "Get started" })).toBeOnTheScreen();
});
