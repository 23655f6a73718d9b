import { readdir } from "node:fs/promises";

import { PHOTO_LIMITS } from "@student-deals/shared/rules/limits";
import { DAY_MS } from "@student-deals/shared/rules/time";
import sharp from "sharp";

import { blankImage } from "../testing/client";
import { startTestServer } from "../testing/testServer";
import { sweep } from "./housekeeping";

let server;
let scout;
let jpeg;
beforeAll(async () => {
  server = await startTestServer();
  jpeg = await blankImage(400, 300).jpeg().toBuffer();
});
afterAll(() => server.close());
beforeEach(async () => (scout = await server.signIn()));

async function roundTrip(bytes, query) {
  const { photoKey } = (await scout.upload(bytes).expect(201)).body;
  return (
    await server.guest.get(`/photos/${photoKey}`, query).expect(200).expect("Content-Type", "image/jpeg")
  ).body;
}
const filesOf = async (photoKey) =>
  (await readdir(server.context.photos.folder)).filter((name) => name.includes(photoKey));
const padded = (length) => Buffer.concat([jpeg], length);

// Each EXIF orientation: where the corner that is stored at top left belongs, and the upright size.
test.each([
  [1, "top left", 80, 40],
  [2, "top right", 80, 40],
  [3, "bottom right", 80, 40],
  [4, "bottom left", 80, 40],
  [5, "top left", 40, 80],
  [6, "top right", 40, 80],
  [7, "bottom right", 40, 80],
  [8, "bottom left", 40, 80],
])("orientation %i comes out upright", async (orientation, corner, width, height) => {
  const mark = { create: { width: 16, height: 16, channels: 3, background: "black" } };
  const marked = blankImage(80, 40).composite([{ input: mark, top: 0, left: 0 }]);
  const stored = await roundTrip(await marked.withMetadata({ orientation }).jpeg().toBuffer());
  const { data, info } = await sharp(stored).greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width, height });
  const [x, y] = [corner.endsWith("left") ? 4 : width - 4, corner.startsWith("top") ? 4 : height - 4];
  expect(data[y * width + x]).toBeLessThan(40);
});

test("a large photo is scaled down, gets a thumbnail, and loses all its metadata", async () => {
  const exif = {
    IFD0: { Artist: "Secret Name" },
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "42/1 16/1 41/1" },
  };
  const original = await blankImage(3200, 2400)
    .withExif(exif)
    .withXmp("<x:xmpmeta>Secret Name</x:xmpmeta>")
    .withIccProfile("p3")
    .jpeg()
    .toBuffer();
  for (const [query, width] of [
    [{}, 1600],
    [{ size: "thumb" }, 400],
  ]) {
    const stored = await roundTrip(Buffer.concat([original, Buffer.from("Secret Name")]), query);
    const metadata = await sharp(stored).metadata();
    expect(metadata).toMatchObject({ width, height: width * 0.75 });
    expect([metadata.exif, metadata.xmp, metadata.icc, stored.includes("Secret")]).toEqual([
      undefined,
      undefined,
      undefined,
      false,
    ]);
  }
});

test("the bytes decide, not the name", async () => {
  const notJpegs = [
    await blankImage().png().toBuffer(),
    Buffer.from("<svg/>"),
    Buffer.from("\0\0\0\x18ftypheic"),
    Buffer.alloc(0),
  ];
  for (const bytes of [...notJpegs, jpeg.subarray(0, 20), jpeg.subarray(0, jpeg.length / 2)]) {
    expect((await scout.upload(bytes).expect(400)).body.error).toMatchObject({
      field: "photo",
      message: expect.stringContaining("JPEG"),
    });
  }
});

test("2 MB is the most, and huge dimensions are refused before decoding", async () => {
  await scout.upload(padded(PHOTO_LIMITS.bytes)).expect(201);
  await scout.upload(padded(PHOTO_LIMITS.bytes + 1)).expect(413);
  await scout.upload(padded(PHOTO_LIMITS.bytes * 5)).expect(413);
  const huge = Buffer.from(jpeg);
  const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
  huge.writeUInt16BE(30_000, frameHeader + 5);
  huge.writeUInt16BE(30_000, frameHeader + 7);
  expect((await scout.upload(huge).expect(413)).body.error.message).toContain("megapixels");
  await scout.upload(await blankImage(4100, 2000).jpeg({ progressive: true }).toBuffer()).expect(413);
});

test("a broken form is a 400", async () => {
  await scout.post("/photos", { photo: "text" }).expect(400);
  await scout.post("/photos").attach("picture", jpeg, "a.jpg").expect(400);
  await scout.post("/photos").type("multipart/form-data").send("no boundary").expect(400);
  const cutOff = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';
  await scout.post("/photos").type("multipart/form-data; boundary=b").send(cutOff).expect(400);
});

test("30 uploads a day, also when they come at once", async () => {
  const answers = await Promise.all(Array.from({ length: 33 }, () => scout.upload(jpeg)));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(30).fill(201), 429, 429, 429]);
});

test("deleting a deal deletes its files", async () => {
  const { id, photoKey } = await scout.postDeal();
  await server.guest
    .get(`/photos/${photoKey}`)
    .expect("Cache-Control", "private, max-age=31536000, immutable");
  expect(await filesOf(photoKey)).toHaveLength(2);
  await scout.delete(`/deals/${id}`).expect(204);
  expect(await filesOf(photoKey)).toEqual([]);
});

test("the sweep finishes a deletion that was cut short, and clears what nothing uses", async () => {
  const [cutShort, kept] = [await scout.postDeal(), await scout.postDeal()];
  await server.guest.post("/auth/email-link", { email: "unused@school.example" }).expect(202);
  jest.spyOn(server.context.photos, "remove").mockRejectedValueOnce(new Error("the disk is busy"));
  await scout.delete(`/deals/${cutShort.id}`).expect(204);
  expect(await filesOf(cutShort.photoKey)).toHaveLength(2);

  server.clock.advance(91 * DAY_MS);
  await sweep(server.context);
  const files = await readdir(server.context.photos.folder);
  expect(files).toEqual(await filesOf(kept.photoKey));
  expect(files).toHaveLength(2);
  for (const table of ["uploads", "file_deletions", "sessions", "sign_in_links", "daily_uses"]) {
    expect(await server.query(`select * from ${table}`)).toEqual([]);
  }
});
