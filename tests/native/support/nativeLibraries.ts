import { NativeModules } from "react-native";

jest.mock("expo-crypto", () => require("../../device/doubles/expoCrypto"));
jest.mock("expo-document-picker", () => require("../../device/doubles/expoDocumentPicker"));
jest.mock("expo-file-system", () => require("../../device/doubles/expoFileSystem"));
jest.mock("expo-iap", () => require("../../device/doubles/expoIap"));
jest.mock("expo-image-manipulator", () => require("../../device/doubles/expoImageManipulator"));
jest.mock("expo-localization", () => require("../../device/doubles/expoLocalization"));
jest.mock("expo-media-library", () => require("../../device/doubles/expoMediaLibrary"));
jest.mock("expo-media-library/legacy", () =>
  require("../../device/doubles/expoMediaLibraryLegacy"),
);
jest.mock("expo-network", () => require("../../device/doubles/expoNetwork"));
jest.mock("expo-notifications", () => require("../../device/doubles/expoNotifications"));
jest.mock("expo-secure-store", () => require("../../device/doubles/expoSecureStore"));
jest.mock("expo-sharing", () => require("../../device/doubles/expoSharing"));
jest.mock("expo-sqlite", () => require("../../device/doubles/expoSqlite"));
jest.mock("expo-widgets", () => require("../../device/doubles/expoWidgets"));
jest.mock("react-native-fast-tflite", () => require("../../device/doubles/fastTflite"));
jest.mock("react-native-nitro-image", () => require("../../device/doubles/nitroImage"));
jest.mock("../../../modules/local-photos", () => require("../../device/doubles/localPhotos"));

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

jest.mock("expo-image", () => {
  const { Image } = jest.requireActual("expo-image");
  return { Image: Object.assign(Image, require("../../device/doubles/expoImage").Image) };
});

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (routePath: string) => `perennial://${routePath}`,
  getLinkingURL: jest.fn(),
}));

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-pulsar", () => require("react-native-pulsar/jest-mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("../../../dev/scoring/nodeInference", () => require("./workerInference"));

// Only Metro can require a .tflite file, so each model's asset id is its name.
jest.mock("../../../src/scoring/modelAssets", () => {
  const { MODEL_NAMES } = require("../../../src/ports/inference");
  return { MODEL_ASSETS: Object.fromEntries(MODEL_NAMES.map((name: string) => [name, name])) };
});
jest.mock("expo-asset", () => {
  const { Asset } = jest.requireActual("expo-asset");
  const fromModule = (assetId: string) => ({
    downloadAsync: async () => ({ localUri: `file:///cache/${assetId}.tflite` }),
  });
  return { Asset: Object.assign(Asset, { fromModule }) };
});
jest.mock("expo-font", () => ({ loadAsync: async () => {} }));

// Jest has no layout engine. FlashList's own jestSetup does this too, but fails to load in 2.0.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

NativeModules.NanoIconsFontLoader = {
  registerFont: async () => true,
  isFontRegistered: async () => true,
  isFontAvailable: () => true,
};
