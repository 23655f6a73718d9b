import { randomInt } from "node:crypto";

const MOODS = "Thrifty Hungry Speedy Crispy Toasty Zesty Lucky Savvy Cosy Sunny Peppy Nifty".split(" ");
const SNACKS = "Taco Bagel Noodle Waffle Pretzel Mango Dumpling Falafel Churro Mochi Pickle Samosa".split(
  " ",
);

const anyOf = (words: string[]) => words[randomInt(words.length)];

export const inventDisplayName = () => `${anyOf(MOODS)} ${anyOf(SNACKS)} ${randomInt(10, 100)}`;
