const MAX_CLICK_DISTANCE = 10;

/** On a phone a swipe cancels the press under it. A mouse drag would end in a click. */
export function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', (event) => (start = event), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isFromKeyboard = event.detail === 0;
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      if (!isFromKeyboard && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
