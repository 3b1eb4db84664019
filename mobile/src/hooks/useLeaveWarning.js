/** A phone has no tab to close. */
export function useLeaveWarning() {}
