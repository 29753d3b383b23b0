// React captures a stack for every element, which is slow at Jest's default of 100 frames.
Error.stackTraceLimit = 10;

jest.mock(
    "react-native-safe-area-context",
    () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
