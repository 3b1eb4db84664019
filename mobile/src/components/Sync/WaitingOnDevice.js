export function WaitingOnDevice() {
  return null;
}
