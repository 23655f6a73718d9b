import * as ImagePicker from "expo-image-picker";
import { screen } from "expo-router/testing-library";

import { openApp, press, restartApp } from "@/testing/app";
import { disk } from "@/testing/phone/files";
import { choosePhoto, keptPhoto, picked, picture } from "@/testing/phone/photos";
import { seed } from "@/testing/server/seed";

const picker = jest.mocked(ImagePicker);
const kept = async () => (await keptPhoto()).metadata();

beforeEach(async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await openApp("/post", { near: await seed.campus(), session: await seed.session() });
});
afterEach(() => void (disk.isFull = false));

test("a photo is always re-encoded as a JPEG, and shrunk only when it is large", async () => {
  await choosePhoto();
  expect(await kept()).toMatchObject({ format: "jpeg", width: 300, height: 200 });

  picker.launchCameraAsync.mockResolvedValue(
    await picked(picture(2000, 1500).withMetadata({ orientation: 6 }).jpeg()),
  );
  await press("Camera");
  expect(await kept()).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(screen.queryByText(/will blur/)).toBeNull();

  await choosePhoto(picture(400, 4400).png());
  expect(screen.getByText(/will blur/)).toBeOnTheScreen();
});

test("black on transparent becomes black on white", async () => {
  const ink = await picture(100, 100, "black").png().toBuffer();
  await choosePhoto(
    picture(300, 200, "#0000")
      .composite([{ input: ink, left: 0, top: 0 }])
      .png(),
  );
  const grey = await (await keptPhoto()).greyscale().raw().toBuffer();
  expect([grey[0], grey.at(-1)]).toEqual([0, 255]);
});

test("each failure of the camera or the library has its own words", async () => {
  for (const [button, code, words] of [
    ["Camera", "ERR_USER_REJECTED_PERMISSIONS", /also needs storage/],
    ["Camera", "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", /no camera app/],
    ["Camera", "ERR_FAILED_TO_WRITE_FILE", /Free some space/],
    ["Camera", "ERR_UNEXPECTED", /^The camera couldn't be used/],
    ["Library", "ERR_FAILED_TO_READ_IMAGE", /kept in the cloud/],
    ["Library", "ERR_UNEXPECTED", /^Your photos couldn't be opened/],
  ]) {
    const launch = button === "Camera" ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
    launch.mockRejectedValueOnce(Object.assign(new Error("Native words"), { code }));
    await press(button);
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await choosePhoto({ toBuffer: () => Buffer.from("Not a picture") });
  expect(screen.getByText(/^That picture can't be read/)).toBeOnTheScreen();

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Camera");
  expect(screen.getByText(/^The camera is switched off/)).toBeOnTheScreen();
});

test("a photo that cannot be kept leaves the one before in place", async () => {
  await choosePhoto();
  disk.isFull = true;
  await choosePhoto(picture(50, 50).png());
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(await kept()).toMatchObject({ width: 300 });
});

test("a photo that was taken while Android had closed the app is not lost", async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(await picked(picture(80, 60).jpeg()));
  await restartApp("/post");
  expect(await kept()).toMatchObject({ width: 80 });
});
