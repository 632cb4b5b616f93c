import { joinWaitlist, seatParty } from "../contract/waitlist/endpoints";
import { everyDay } from "../server/testing/people";
import { blankPicture } from "../server/testing/pictures";
import { expect, expectAccessible, test } from "./support/fixtures";

async function chooseFiles(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "앨범에서 고르기" }).click();
  await (
    await chooser
  ).setFiles(
    files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

test("acceptance 10: Write review is disabled until a seated wait, then takes 2 photos", async ({
  api,
  openPhone,
}) => {
  const { id: storeId, owner } = await api.createStore({
    services: { waitlist: true },
    hours: everyDay("00:00", "00:00"),
  });
  const customer = await api.signIn();
  const page = await openPhone({ as: customer });
  const write = page.getByRole("button", { name: "리뷰 쓰기" });
  await page.goto(`/store/${storeId}`);
  await expect(page.getByText(/최근 30일 안에/)).toBeVisible();
  await expect(write).toBeDisabled();

  const { id } = await api.call(joinWaitlist, { body: { storeId, partySize: 2 } }, customer);
  await api.call(seatParty, { params: { id } }, owner);
  await page.reload();
  await write.click();

  const text = page.getByRole("textbox", { name: "어떠셨나요?" });
  await text.fill("좋아요");
  await page.getByRole("button", { name: "리뷰 올리기" }).click();
  await expect(page.getByRole("alert")).toHaveText([/별점을 골라/, /10~1,000자/, /칸을 확인/]);
  await expectAccessible(page);

  const words = "<img src=x onerror=alert(1)> 국물이 정말 진해요";
  await page.getByRole("radio", { name: "별 4개" }).click();
  await text.fill(words);
  await chooseFiles(page, [Buffer.from("not a picture")]);
  await expect(page.getByRole("alert")).toContainText("사진");
  await page.getByRole("button", { name: "뒤로" }).click();
  await expect(page.getByRole("dialog", { name: "저장하지 않고 나갈까요?" })).toBeVisible();
  await page.getByRole("button", { name: "닫기" }).click();
  await expect(text).toHaveValue(words);

  const picture = await blankPicture().jpeg().toBuffer();
  await chooseFiles(page, [picture, picture]);
  await expect(page.getByText("2/5")).toBeVisible();
  await page.getByRole("button", { name: "리뷰 올리기" }).click();

  const review = page.getByRole("article");
  await expect(review).toContainText(words);
  await expect(review.getByRole("img", { name: /^사진 \d$/ })).toHaveCount(2);
  await expect(page.getByText(/이미 썼어요/)).toBeVisible();
  await expect(write).toBeDisabled();
  await expectAccessible(page);

  const guest = await openPhone();
  await guest.goto(`/store/${storeId}/reviews`);
  await expect(guest.getByRole("article")).toContainText(words);
  await expect(guest.getByRole("button", { name: "리뷰 수정" })).toBeHidden();
  await expectAccessible(guest);

  const edit = page.getByRole("button", { name: "리뷰 수정" });
  await edit.click();
  await page.getByRole("radio", { name: "별 2개" }).click();
  await page.getByRole("button", { name: "저장" }).click();
  await expect(review.getByRole("img", { name: "별 2개" })).toBeVisible();
  await expect(page.getByRole("img", { name: /2\.0/ })).toBeVisible();

  await edit.click();
  await expect(page.getByRole("radio", { name: "별 2개" })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole("button", { name: "리뷰 삭제" }).click();
  await page.getByRole("button", { name: "삭제", exact: true }).click();
  await expect(page.getByText("아직 리뷰가 없어요")).toBeVisible();
  await expect(write).toBeEnabled();
});
