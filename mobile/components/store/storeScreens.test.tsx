import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { uploadPhoto } from "@store-stamp/contract/photos/endpoints";
import { recordScan } from "@store-stamp/contract/stores/directoryEndpoints";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { weekdays } from "@store-stamp/contract/stores/hours";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import MapView from "react-native-maps";

import { startSession } from "@/store/session";
import { openApp, passTime } from "@/testing/openApp";
import { customer, owner, sampleId, store, storeId } from "@/testing/samples";
import { refusal, reply, stubServer } from "@/testing/stubServer";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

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

test("on a date off, today's hours say closed", async () => {
  const hours = Object.fromEntries(weekdays.map((day) => [day, { open: "09:00", close: "18:00" }]));
  const today = seoulDay(new Date());
  server.on(getStore, () => reply({ ...store, hours, datesOff: [today, addDays(today, 1)] }));
  await openApp(`/store/${storeId}`);
  expect(screen.getByText("오늘 휴무")).toBeOnTheScreen();
  expect(screen.getAllByText("09:00–18:00")).toHaveLength(6);
});

test("a store that does not exist offers no retry", async () => {
  server.on(getStore, () => refusal(404, "not_found", "찾을 수 없어요."));
  await openApp(`/store/${storeId}`);
  expect(screen.getByText("찾을 수 없어요.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "다시 시도" })).toBeNull();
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
  server.on(getServerInfo, () => reply({ ...info, linksNeedWifi: false, paymentMethods: [] }));
  await openApp("/staff/qr", owner);
  expect(screen.getByText(/서버가 이 컴퓨터에서만 열려 있어서 손님/)).toBeOnTheScreen();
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
