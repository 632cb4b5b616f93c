import { listStoreOffers } from "@store-stamp/contract/coupons/endpoints";
import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { uploadPhoto } from "@store-stamp/contract/photos/endpoints";
import { listStores, recordScan } from "@store-stamp/contract/stores/directoryEndpoints";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { weekdays } from "@store-stamp/contract/stores/hours";
import { addDays, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import MapView from "react-native-maps";

import { startSession } from "@/store/session";
import { openApp, passTime } from "@/testing/openApp";
import { customer, owner, pageWith, sampleId, store, storeId } from "@/testing/samples";
import { refusal, reply, stubServer } from "@/testing/stubServer";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

const bareServer = {
  ...{ demo: false, publicUrl: null, linksNeedWifi: false },
  ...{ canSendMessages: false, canTakePayments: false, paymentMethods: [] },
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

test("on a date off, today's hours say closed", async () => {
  const hours = Object.fromEntries(weekdays.map((day) => [day, { open: "09:00", close: "18:00" }]));
  const today = seoulDay(new Date());
  server.on(getStore, () => reply({ ...store, hours, datesOff: [today, addDays(today, 1)] }));
  await openApp(`/store/${storeId}`);
  expect(screen.getByText("오늘 휴무")).toBeOnTheScreen();
  expect(screen.getAllByText("09:00–18:00")).toHaveLength(6);
});

test("a screen left open into a day off no longer says open", async () => {
  const hours = { fri: { open: "00:00", close: "00:00" } };
  server.on(getStore, () => reply({ ...store, hours, openState: "open" }));
  await openApp(`/store/${storeId}`);
  jest.setSystemTime(new Date("2027-01-08T23:58:00+09:00"));
  await passTime(minuteMs);
  expect(screen.getByText("영업 중")).toBeOnTheScreen();

  await passTime(2 * minuteMs);
  expect(screen.getByText("오늘 휴무")).toBeOnTheScreen();
  expect(screen.queryByText("영업 중")).toBeNull();
});

test("a coupon that the customer has used reads as used", async () => {
  const offer = {
    ...{ id: sampleId, storeId, storeName: store.name, title: "환영", distanceMeters: null },
    ...{ discountType: "amount", value: 2_000, minSpend: 0, held: true, used: true },
    ...{ validFrom: "2027-01-01", validTo: "2099-12-31", started: true },
  };
  server.on(getStore, () => reply({ ...store, services: { ...store.services, coupons: true } }));
  server.on(listStoreOffers, () => reply(pageWith(offer)));
  await openApp(`/store/${storeId}`, customer);
  expect(screen.getByText("사용 완료")).toBeOnTheScreen();
});

test("the Coupons chip asks for the stores that have coupons", async () => {
  server.on(listStores, () => reply(pageWith()));
  await openApp("/stores");
  fireEvent.press(screen.getByRole("button", { name: "필터" }));
  await passTime(1_000);
  fireEvent.press(screen.getByRole("checkbox", { name: "쿠폰" }));
  await passTime(1_000);
  expect(server.requestsTo(listStores).at(-1).params.services).toBe("coupons");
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
  server.on(getServerInfo, () => reply(bareServer));
  await openApp("/staff/qr", owner);
  expect(screen.getByText(/서버가 이 컴퓨터에서만 열려 있어서 손님/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("매장 화면을 여는 QR 코드")).toBeNull();
});

test("where no code can be texted, a guest who wants to join is sent to the door", async () => {
  server.on(getServerInfo, () => reply(bareServer));
  server.on(getStore, () => reply({ ...store, services: { ...store.services, waitlist: true } }));
  await openApp(`/store/${storeId}`);
  fireEvent.press(screen.getByRole("button", { name: "웨이팅하기" }));
  await passTime();
  expect(screen.getByText("매장 입구에서 접수해 주세요")).toBeOnTheScreen();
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
