import {
  callParty,
  getBoard,
  joinWaitlist,
  seatParty,
} from "@store-stamp/contract/waitlist/endpoints";
import { fireEvent, screen } from "expo-router/testing-library";

import { openApp, passTime } from "@/testing/openApp";
import { owner, sampleId, storeId } from "@/testing/samples";
import { lostReply, reply, stubServer } from "@/testing/stubServer";

const now = "2027-01-08T10:00:00.000Z";
const waiting = {
  ...{ id: sampleId, state: "waiting", queueNo: 7, partySize: 2, maskedPhone: "010-****-5678" },
  ...{ createdAt: now, calledAt: null, endedAt: null, calls: 0, onMyWay: false, cancelledBy: null },
  ...{
    callDelivery: null,
    pickCount: 0,
    picksChanged: false,
    note: "",
    donePicking: false,
    postponed: null,
  },
};
const today = { seated: 0, left: 0, averageWaitMinutes: null };

test("a double tap on Call does not seat the party", async () => {
  const server = stubServer();
  let party = waiting;
  server.on(getBoard, () =>
    reply({ state: "open", paused: false, groups: [], active: [party], ended: [], today, now }),
  );
  server.on(callParty, () => {
    party = { ...waiting, state: "called", calledAt: now, calls: 1 };
    const place = { partiesAhead: 0, estimatedMinutes: 0, postponesLeft: 2 };
    return reply({ ...party, ...place, storeId, storeName: "마당", viewer: "staff", now });
  });
  await openApp("/staff/waitlist", owner);
  const rowButton = () => screen.getByRole("button", { name: /^7번 (호출|착석)$/ });

  fireEvent.press(rowButton(), { nativeEvent: { pageX: 300, pageY: 200 } });
  await passTime(250);
  fireEvent.press(rowButton(), { nativeEvent: { pageX: 300, pageY: 200 } });
  await passTime(1_000);
  expect(server.requestsTo(callParty)).toHaveLength(1);
  expect(server.requestsTo(seatParty)).toHaveLength(0);
  expect(rowButton()).toHaveTextContent("착석");
});

test("the next party is added as its own while the last one's join has no answer", async () => {
  const server = stubServer();
  server.on(getBoard, () =>
    reply({ state: "open", paused: false, groups: [], active: [waiting], ended: [], today, now }),
  );
  server.on(joinWaitlist, lostReply);
  await openApp("/staff/waitlist", owner);
  fireEvent.press(screen.getByRole("button", { name: "대기 등록" }));
  await passTime(1_000);
  for (const phone of ["01000001111", "01000001111", "01000002222"]) {
    fireEvent.changeText(screen.getByLabelText("휴대폰 번호"), phone);
    fireEvent.press(screen.getByRole("button", { name: "등록하기" }));
    await passTime(1_000);
  }
  const sent = server
    .requestsTo(joinWaitlist)
    .map(({ data, headers }) => [headers["Idempotency-Key"], JSON.parse(data).phone.slice(-4)]);
  expect([...new Map(sent).values()]).toEqual(["1111", "2222"]);
});
