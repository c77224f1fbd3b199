import { expect } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside its own body. */
function collectProblemsInPage() {
  const MIN_CONTROL_SIZE_PX = 48;
  const TOLERANCE_PX = 1;
  // A checkbox is the browser's version of the platform's switch, whose size the phone decides.
  const CONTROL_SELECTOR =
    ':is([role=button], [role=tab], [role=radio], [role=switch], input):not([type=checkbox])';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ];

  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const canvas = document.createElement('canvas').getContext('2d');

  function isShown(element) {
    const isVisible = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    return isVisible && !element.closest('[data-testid=simulator-tab]');
  }

  /** Returns the box of the glyphs on each line, without the font's spacing above and below. */
  function getGlyphBoxes(textNode) {
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(textNode.parentElement);
    canvas.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const metrics = canvas.measureText(textNode.data);
    const fontHeight = metrics.fontBoundingBoxAscent + metrics.fontBoundingBoxDescent;
    const topSpacing = metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent;
    const bottomSpacing = metrics.fontBoundingBoxDescent - metrics.actualBoundingBoxDescent;
    const range = document.createRange();
    range.selectNode(textNode);
    return [...range.getClientRects()].map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + (height * topSpacing) / fontHeight,
      bottom: bottom - (height * bottomSpacing) / fontHeight,
    }));
  }

  /** Cuts `glyphBox` to its visible part. A part that scrolling reveals does not count as clipped. */
  function clipToAncestors(glyphBox, element) {
    const box = { ...glyphBox };
    let isClipped = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      const isBoundary = ancestor === document.body || ancestor.matches(CONTROL_SELECTOR);
      for (const { start, end, overflow } of AXES) {
        const overflowValue = getComputedStyle(ancestor)[overflow];
        if (overflowValue === 'visible' && !isBoundary) continue;
        const excessPx = Math.max(bounds[start] - box[start], box[end] - bounds[end]);
        isClipped ||= excessPx > TOLERANCE_PX && !['auto', 'scroll'].includes(overflowValue);
        box[start] = Math.max(box[start], bounds[start]);
        box[end] = Math.min(box[end], bounds[end]);
      }
    }
    return { box, isClipped };
  }

  function doBoxesOverlap(a, b) {
    return AXES.every(
      ({ start, end }) => Math.min(a[end], b[end]) - Math.max(a[start], b[start]) > TOLERANCE_PX,
    );
  }

  const lines = [...root.querySelectorAll('*')]
    .filter(isShown)
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() !== '')
    .flatMap((node) =>
      getGlyphBoxes(node).map((box) => ({ node, ...clipToAncestors(box, node.parentElement) })),
    );

  const clippedTexts = lines
    .filter((line) => line.isClipped)
    .map((line) => `Clipped text: "${line.node.data}"`);

  const overlappingTexts = lines.flatMap((line, index) =>
    lines
      .slice(index + 1)
      .filter((other) => other.node !== line.node && doBoxesOverlap(line.box, other.box))
      .map((other) => `Overlapping text: "${line.node.data}" and "${other.node.data}"`),
  );

  const smallControls = [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isShown)
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < MIN_CONTROL_SIZE_PX)
    .map((control) => `Small control: "${control.ariaLabel ?? control.textContent}"`);

  return [...clippedTexts, ...overlappingTexts, ...smallControls];
}

/**
 * Lists text that is clipped, leaves its control or overlaps other text, and controls under 48 px.
 * While a dialog is open, only the dialog is checked.
 */
export function findGeometryProblems(page) {
  return page.evaluate(collectProblemsInPage);
}

/** Retries, because a screen needs a few frames to lay itself out after a change. */
export function expectNoGeometryProblems(page, message) {
  return expect.poll(() => findGeometryProblems(page), { message }).toEqual([]);
}
