jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Gives FlashList a viewport tall enough for about 40 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: createLayout(2400),
    measureFirstChildLayout: createLayout(2400),
    measureItemLayout: createLayout(60),
  };
});

// Metro bundles these from source. Their CommonJS builds cannot be compiled to worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));

// The test renderer has no native view handles.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

// jest-expo has no mock of the native modules behind Android's notification channels.
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
