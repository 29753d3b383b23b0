// React captures a stack for every element, which is slow at Jest's default of 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The jestSetup file of FlashList 2.0.2 leaves the component undefined, so only its measurements are mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 300, height: 800 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 300, height: 800 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 50, height: 60 }),
}));
