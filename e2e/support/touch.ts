/** Touches the center of `locator`, moves by `x` and `y` points in `stepCount` frames, and releases. */
export async function dragByTouch(
  page,
  locator,
  { x = 0, y = 0, stepCount = 16, beforeRelease = async () => {} },
) {
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);

  async function sendTouch(type, touchPoints) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
  }

  for (let step = 0; step <= stepCount; step++) {
    await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: box.x + box.width / 2 + (x * step) / stepCount,
        y: box.y + box.height / 2 + (y * step) / stepCount,
      },
    ]);
  }
  await beforeRelease();
  await sendTouch('touchEnd', []);
  await session.detach();
}
