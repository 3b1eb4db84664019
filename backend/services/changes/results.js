/** An outcome as its sender is told it. */
export const toResult = ({ clientId, status, version, refusal, reviewId, place }) => ({
  clientId,
  status,
  version,
  code: refusal?.code,
  message: refusal?.message,
  waits: refusal?.waits,
  reviewId: reviewId ?? undefined,
  place: place ?? undefined,
});
