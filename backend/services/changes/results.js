/** An outcome as its sender is told it. */
export const toResult = ({ clientId, status, version, refusal, reviewId }) => ({
  clientId,
  status,
  version,
  code: refusal?.code,
  message: refusal?.message,
  reviewId: reviewId ?? undefined,
});
