/** Whether the user points with a mouse, which can hit a smaller target than a thumb. */
export const hasMouse = false;
