const MAX_CLICK_DISTANCE = 16;

/** Makes a mouse drag act like a swipe on a phone: it neither drags an image out of the page nor ends in a press. */
export function enableMouseSwipes(): void {
  let pointerDownPosition = { x: 0, y: 0 };

  function cancelClickAfterDrag(event: MouseEvent): void {
    const distance = Math.hypot(event.x - pointerDownPosition.x, event.y - pointerDownPosition.y);
    // detail is 0 for a click from the keyboard or from a script.
    if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('dragstart', (event) => event.preventDefault());
  window.addEventListener('pointerdown', ({ x, y }) => (pointerDownPosition = { x, y }), { capture: true });
  window.addEventListener('click', cancelClickAfterDrag, { capture: true });
}
