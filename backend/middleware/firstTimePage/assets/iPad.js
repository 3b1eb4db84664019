/* global document */

// An iPad's Safari tells the server that it is a Mac, and no Mac has a touch screen.
if (navigator.userAgent.includes("Macintosh") && navigator.maxTouchPoints > 1) {
  for (const steps of document.querySelectorAll("details")) {
    steps.open = steps.dataset.device === "ios";
    if (steps.open) steps.parentElement.prepend(steps);
  }
}
