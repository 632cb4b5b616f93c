import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { uploadPhoto } from "@store-stamp/contract/photos/endpoints";
import { recordScan } from "@store-stamp/contract/stores/directoryEndpoints";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import MapView from "react-native-maps";

import { startSession } from "@/store/session";
import { openApp, passTime } from "@/testing/openApp";
import { customer, owner, sampleId, storeId } from "@/testing/samples";
import { reply, stubServer } from "@/testing/stubServer";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const store = {
  ...{ id: storeId, name: "느린오후 커피", category: "카페", address: "느린길 12", region: "서울" },
  ...{ lat: 37.5623, lng: 126.9245, hours: {}, datesOff: [], photos: [], openState: "closed" },
  ...{ avgSeatMinutes: 10, ratingAvg: 0, reviewCount: 0 },
  services: { stamps: true, waitlist: false, order: false, coupons: false },
};

let server;
beforeEach(() => {
  server = stubServer();
  server.on(getStore, () => reply(store));
});

test("iOS has a street map, and Android without a key does not", async () => {
  await openApp(`/store/${storeId}`);
  expect(screen.getByText("느린길 12")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});

test("a guest's scan is sent once they have signed in", async () => {
  const app = await openApp(`/store/${storeId}?from=qr`);
  expect(screen.getByText("느린길 12")).toBeOnTheScreen();
  expect(app.getSearchParams().from).toBeUndefined();
  expect(server.requestsTo(recordScan)).toHaveLength(0);
  await act(async () => startSession({ token: "token", user: customer }));
  await passTime();
  expect(server.requestsTo(recordScan)).toHaveLength(1);
});

test("without a public address there is no QR code, and the owner is told why", async () => {
  const info = { demo: false, publicUrl: null, canSendMessages: false, canTakePayments: false };
  server.on(getServerInfo, () => reply(info));
  await openApp("/staff/qr", owner);
  expect(screen.getByText(/PUBLIC_URL/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("매장 화면을 여는 QR 코드")).toBeNull();
});

test("the camera is asked for when it is first needed, and a refusal is explained", async () => {
  const takePhoto = async (granted) => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted });
    fireEvent.press(screen.getByRole("button", { name: "사진 찍기" }));
    await passTime();
  };
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.jpg" }] });
  server.on(uploadPhoto, () => reply({ id: sampleId }));
  await openApp("/staff/details", owner);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await takePhoto(false);
  expect(screen.getByText(/카메라 권한이 꺼져 있어요/)).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await takePhoto(true);
  expect(screen.getByRole("img", { name: "사진 1" })).toBeOnTheScreen();
});
