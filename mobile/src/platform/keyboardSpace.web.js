/**
 * Keeps the page, and so a form's button, above the on-screen keyboard. Android's browsers do that by the viewport
 * tag in index.html. Safari lays the keyboard over the page, and shrinks only the visual viewport.
 */
export function stayAboveKeyboard() {
  const viewport = window.visualViewport;
  viewport.addEventListener("resize", () => {
    // A pinch also shrinks the visual viewport, by its scale.
    const height = Math.round(viewport.height * viewport.scale);
    const isCovered = height < document.documentElement.clientHeight - 1;
    document.body.style.height = isCovered ? `${height}px` : "";
    if (!isCovered || viewport.scale > 1) return;
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: "nearest" });
  });
}
