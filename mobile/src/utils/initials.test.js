import { initialOf } from "./initials.js";

test.each([
  ["SGT Example", "E"],
  ["Staff Sgt. de la Test", "D"],
  ["1SG Sample", "S"],
  ["sam example", "S"],
  ["SPC Major", "M"],
  ["", ""],
])("the initial of %j is %j", (name, letter) => expect(initialOf(name)).toBe(letter));
