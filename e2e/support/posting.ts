import { blankImage } from "../../server/src/testing/client";
import { eventually } from "./eventually";
import type { Phone } from "./phone";

export const yourPhoto = ({ page }: Phone) => page.getByRole("img", { name: "Your photo" });

export async function addPhoto(phone: Phone, width = 64) {
  await phone.choosePhoto(await blankImage(width, 48).jpeg().toBuffer());
  await seesPhoto(phone, width);
}

export const seesPhoto = (phone: Phone, width: number) =>
  eventually(async () =>
    expect(
      await yourPhoto(phone)
        .last()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    ).toBe(width),
  );

/** A photo and a new restaurant, which is all that a post needs. */
export async function fillIn(phone: Phone, restaurant: string) {
  await addPhoto(phone);
  await phone.field("Restaurant name").fill(restaurant);
  await phone.tap("I'm at the restaurant");
  await expect(phone.text(/^Position set/)).toBeVisible();
}
