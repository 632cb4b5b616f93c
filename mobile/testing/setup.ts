import "react-native-gesture-handler/jestSetup";

// Hermes has none of these, so code that leans on one must fail here as it would on a phone.
for (const name of [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "DisplayNames",
  "Segmenter",
  "Locale",
]) {
  delete Intl[name];
}

// No socket gets through, so screens poll. services/live has tests of its own.
globalThis.WebSocket = class {
  static OPEN = 1;
  close() {}
};

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-maps", () => {
  const { View } = jest.requireActual("react-native");
  const { Component, createElement } = jest.requireActual("react");
  class MapView extends Component {
    animateToRegion() {}
    render = () => createElement(View, this.props);
  }
  return { __esModule: true, default: MapView, Marker: View };
});
jest.mock("expo-audio", () => {
  const player = { seekTo: async () => {}, play: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "ko" }] }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => globalThis.crypto.getRandomValues(bytes),
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItem: (name) => items.get(name) ?? null,
    setItem: (name, value) => items.set(name, value),
    deleteItemAsync: async (name) => items.delete(name),
  };
});

jest.mock("react-native/Libraries/Settings/NativeSettingsManager", () => {
  const settings = {};
  return {
    __esModule: true,
    default: { getConstants: () => ({ settings }), setValues: () => {} },
  };
});

// Nothing is laid out under Jest, and FlashList draws only what fits.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(60),
  };
});
