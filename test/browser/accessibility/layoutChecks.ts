// These functions run in the page through `page.evaluate`, so each is self-contained.

/** Describes each text that is truncated, overflows a container, or wraps inside a word. */
export function findClippedText(): string[] {
  const TOLERANCE_PX = 1.5;
  const FILE_NAME = /\.(jpg|mp4)$/;

  function getRects(node: Node, start = 0, end = node.textContent.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function overflowsAncestor(rect: DOMRect, element: Element) {
    // A glyph box can be taller than its line, so only its vertical centre is compared.
    const centreY = rect.top + rect.height / 2;
    let scrollsVertically = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(ancestor);
      if (overflowX === 'auto' && overflowY !== 'auto') return false;
      scrollsVertically ||= overflowY === 'auto';
      const box = ancestor.getBoundingClientRect();
      if (display === 'contents') continue;
      if (rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX) return true;
      if (!scrollsVertically && (centreY < box.top || centreY > box.bottom)) return true;
      // A badge or a list cell is positioned independently of its parent's box.
      if (getComputedStyle(ancestor).position === 'absolute') break;
    }
    return rect.left < -TOLERANCE_PX || rect.right > innerWidth + TOLERANCE_PX;
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(document.querySelector('.app'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { parentElement: element, textContent: text } = node;
    if (element.closest('[aria-hidden=true], [data-testid=ad-slot]')) continue;

    const isTruncated =
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
        element.scrollHeight > element.clientHeight * 1.4);
    if (isTruncated) {
      if (!FILE_NAME.test(text)) faults.push(`truncated: "${text}"`);
      continue;
    }
    for (const { 0: word, index } of text.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
      const rects = getRects(node, index, index + word.length);
      if (rects.some((rect) => rect.top >= rects[0].top + rects[0].height / 2)) {
        faults.push(`wraps inside "${word}": "${text}"`);
      } else if (rects.some((rect) => overflowsAncestor(rect, element))) {
        faults.push(`overflows at "${word}": "${text}"`);
      }
    }
  }
  return faults;
}

/** Describes each control that is narrower or shorter than `minimumSize`. */
export function findSmallTargets(minimumSize: number): string[] {
  const CONTROLS =
    'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
  return [...document.querySelector('.app').querySelectorAll<HTMLElement>(CONTROLS)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `"${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight}`,
    );
}
