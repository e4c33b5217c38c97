import axe from "axe-core";

/** Serious and critical findings of an axe scan. */
export async function accessFaults(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  // Axe passes over what is scrolled out of sight.
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: 2400 });
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  await page.setViewportSize(viewport);

  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 120)}`));
}

/** Text that is cut off or lies on other text, and controls too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const root =
      document.querySelector("[role=dialog]") ??
      [...document.querySelectorAll("[role=main]")].find((screen) => screen.checkVisibility());
    const { left: leftEdge, right: rightEdge } = root.getBoundingClientRect();
    const scrollerOf = (element) =>
      element && getComputedStyle(element).overflowY !== "auto"
        ? scrollerOf(element.parentElement)
        : element;

    // A box for each word, so that spaces hanging past the end of a line don't count.
    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const scroller = scrollerOf(node.parentElement);
      for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        const isBrokenNumber = boxes.length > 1 && /^[−\d.:]+$/.test(word);
        words.push(...boxes.map((box) => ({ word, box, scroller, isBrokenNumber })));
      }
    }

    const faults = [];
    words.forEach(({ word, box, scroller, isBrokenNumber }, index) => {
      if (box.left < leftEdge - 1 || box.right > rightEdge + 1) faults.push(`clipped: ${word}`);
      if (isBrokenNumber) faults.push(`broken across lines: ${word}`);
      for (const other of words.slice(index + 1)) {
        const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
        const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
        // A font's box is taller than its ink.
        const slack = Math.max(box.height, other.box.height) * 0.2;
        if (other.scroller === scroller && across > 1 && down > slack) {
          faults.push(`overlap: ${word} and ${other.word}`);
        }
      }
    });

    for (const control of root.querySelectorAll("[role=button], [role=radio], input, select")) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) faults.push(`too small: ${control.ariaLabel}`);
    }
    return faults;
  });
}

/** Colours on screen that would spoil night vision. */
export function whiteOrBlue(page) {
  return page.evaluate(() => {
    const paintsOf = (element) => {
      const style = getComputedStyle(element);
      const hasText = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
      return [
        style.backgroundColor,
        style.borderTopWidth !== "0px" && style.borderTopColor,
        (hasText || element.matches("input, textarea")) && style.color,
        ...(element.matches("path, circle") ? [style.fill, style.stroke] : []),
      ];
    };
    const paints = [...document.body.querySelectorAll("*")]
      .filter((element) => element.checkVisibility())
      .flatMap(paintsOf);

    return [...new Set(paints)].filter((paint) => {
      const [red, , blue, alpha = 1] = /^rgb/.test(paint) ? paint.match(/[\d.]+/g).map(Number) : [];
      return alpha > 0 && blue > red / 3;
    });
  });
}
