/** Unlike a zero-width space, `wbr` stays out of what is copied or searched for. */
export const joinBreakably = (pieces) => pieces.flatMap((piece, at) => (at ? [<wbr key={at} />, piece] : piece));
