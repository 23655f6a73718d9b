import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import { screen } from "expo-router/testing-library";
import sharp from "sharp";

import { openDraftPhoto } from "@/services/photoFiles";
import { openApp, press, restartApp, type, unlabelledControls } from "@/testing/app";
import { eraseFiles, newCacheFile } from "@/testing/phone/files";
import { network } from "@/testing/phone/network";
import { seed } from "@/testing/server/seed";

const picker = jest.mocked(ImagePicker);
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "orange" } });

async function picked(image: sharp.Sharp) {
  const uri = newCacheFile("photo");
  writeFileSync(fileURLToPath(uri), await image.toBuffer());
  return { assets: [{ uri }] };
}

const keptPhoto = async () => sharp(fileURLToPath(await openDraftPhoto())).metadata();

let near;
beforeEach(async () => {
  near = await seed.campus();
  await openApp("/post", { near, session: await seed.session() });
});

test("a photo is always re-encoded as a JPEG, and shrunk only when it is large", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(await picked(picture(300, 200).png()));
  await press("Library");
  expect(await keptPhoto()).toMatchObject({ format: "jpeg", width: 300, height: 200 });

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(
    await picked(picture(2000, 1500).withMetadata({ orientation: 6 }).jpeg()),
  );
  await press("Camera");
  expect(await keptPhoto()).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
});

test("a refused camera says what to do", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Camera");
  expect(screen.getByText(/^The camera is switched off/)).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a draft and its photo outlast a failed post, a restart and an emptied cache", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(await picked(picture(300, 200).png()));
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ status: "granted" });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: near.lat, longitude: near.lng }, timestamp: Date.now() });
  await press("Library");
  await type("Restaurant name", "Dumpling Den");
  await press("I'm at the restaurant");
  expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  expect(unlabelledControls()).toEqual([]);
  network.isUp = false;
  await press("Post deal");
  expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();

  network.isUp = true;
  eraseFiles("cache");
  await restartApp("/post");
  await press("Post deal");
  expect(screen.getByRole("heading", { name: "Food deal at Dumpling Den" })).toBeOnTheScreen();
  expect(screen.getByText("+25")).toBeOnTheScreen();
  expect(await openDraftPhoto()).toBeNull();
});
