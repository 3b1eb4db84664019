// Quantities are written with a point and no grouping, so that what is shown can be typed back unambiguously.
export const formatQuantity = (quantity, unit) => (unit ? `${quantity} ${unit}` : String(quantity));

export const formatDelta = (delta, unit) =>
  `${delta > 0 ? "+" : delta < 0 ? "−" : ""}${formatQuantity(Math.abs(delta), unit)}`;

/** The quiet line under a title. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(" · ");
