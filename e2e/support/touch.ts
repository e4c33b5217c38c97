import type { Locator } from "@playwright/test";

/** A real finger on an element. Places are fractions of its width and height. */
export async function fingerOn(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const touch =
    (type: "touchStart" | "touchMove") =>
    (across: number, down = 0.5) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: [{ x: box.x + box.width * across, y: box.y + box.height * down }],
      });

  return {
    press: touch("touchStart"),
    move: touch("touchMove"),
    lift: () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  };
}
