const DRAG_THRESHOLD_PX = 10;

/** On a phone a swipe or drag cancels the press under it, whereas a browser still sends a click. */
export function cancelPressAfterDrag(): void {
  let startPoint = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), true);
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      const distancePx = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
      if (isPointerClick && distancePx > DRAG_THRESHOLD_PX) event.stopPropagation();
    },
    true,
  );
}
