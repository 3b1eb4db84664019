export const hasMouse = !matchMedia("(any-pointer: coarse)").matches;
