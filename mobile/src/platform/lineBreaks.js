/** Text from its pieces, so that a line may break between them. */
export const joinBreakably = (pieces) => pieces.join("\u200b");
