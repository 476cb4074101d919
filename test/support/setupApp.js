import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Metro bundles the source. Jest would load the prebuilt copy, whose callbacks are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual(
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  ),
);

// The jestSetup.js of FlashList 2.0.2 replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 72 }),
  };
});

// Test views have no native tag, which makes Reanimated warn about every animated ref.
const { configureReanimatedLogger, ReanimatedLogLevel } = jest.requireActual(
  "react-native-reanimated",
);
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
