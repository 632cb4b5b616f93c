import { expect, test } from "vitest";

import { tally, times } from "../testing/client";
import { reviewOf } from "../testing/couponsAndReviews";
import { useServer } from "../testing/useServer";

const server = useServer();

test("one visit gets one review, and the average survives edits and deletions at once", async () => {
  const store = await server.openStore();
  const writers = await times(4, () => server.signIn());
  await Promise.all(
    writers.map(async (writer, index) => {
      await store.earn(writer.phone);
      const replies = await times(5, () => writer.post("/reviews", reviewOf(store)));
      expect(tally(replies)).toEqual({ 200: 1, 409: 4 });

      const path = `/reviews/${replies.find(({ status }) => status === 200).body.id}`;
      await Promise.all([
        times(3, () => writer.patch(path, { rating: 2 })),
        times(index % 2 ? 3 : 0, () => writer.delete(path)),
      ]);
    }),
  );
  expect(await server.guest.ok.get(`/stores/${store.id}`)).toMatchObject({
    ratingAvg: 2,
    reviewCount: 2,
  });
});
