import sharp from "sharp";

import { setUpCampus } from "./support/campus";

const campus = setUpCampus();

test("the page names a manifest and icons for the home screen, which are as large as they say", async () => {
  const { page } = await campus.openPhone("/about", { isNew: true, at: null });
  await expect(page.getByRole("heading", { name: "What is stored" })).toBeVisible();
  const linked = (rel: string) => page.locator(`link[rel=${rel}]`).getAttribute("href");
  const manifest = await (await page.request.get(await linked("manifest"))).json();
  expect(manifest).toMatchObject({ name: "Student Deals", start_url: "/", display: "standalone" });
  const appleIcon = { src: await linked("apple-touch-icon"), sizes: "192x192" };
  for (const { src, sizes } of [appleIcon, ...manifest.icons]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test("an account's poll costs a 304, although the browser may not store its answers", async () => {
  await campus.postDeal("Two tacos");
  const phone = await campus.openPhone("/", { as: await campus.server.signIn(), skipsTime: true });
  await expect(phone.markers).toHaveCount(1);
  const unchanged = phone.page.waitForResponse(
    (answer) => answer.url().includes("/deals/pins") && answer.status() === 304,
  );
  await campus.skip(phone, 20_000);
  expect((await unchanged).headers()["cache-control"]).toBe("no-store");
  await expect(phone.markers).toHaveCount(1);
  await expect(phone.offlineBanner).toBeHidden();
});
