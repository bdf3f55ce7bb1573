const STEP_COUNT = 16;

/** Touches the center of `locator`, moves by `x` and `y` points over several frames, and releases. */
export async function dragByTouch(
  page,
  locator,
  { x = 0, y = 0, beforeRelease = async () => {} },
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

  for (let step = 0; step <= STEP_COUNT; step++) {
    await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: box.x + box.width / 2 + (x * step) / STEP_COUNT,
        y: box.y + box.height / 2 + (y * step) / STEP_COUNT,
      },
    ]);
  }
  await beforeRelease();
  await sendTouch('touchEnd', []);
  await session.detach();
}
