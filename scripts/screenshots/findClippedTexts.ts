export type ClippedText = { defect: 'truncated' | 'splitWord' | 'offScreen'; text: string };

/** Runs in the page, so it uses nothing from outside its body. */
export function findClippedTexts(): ClippedText[] {
  const tolerancePx = 1;
  const clippedTexts: ClippedText[] = [];

  // react-native-web gives each outermost Text the attribute dir="auto".
  for (const element of document.querySelectorAll<HTMLElement>('div[dir=auto], [role=heading]')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const text = element.textContent ?? '';

    const style = getComputedStyle(element);
    const overflowsWidth = element.scrollWidth > element.clientWidth + tolerancePx;
    const overflowsLines =
      style.webkitLineClamp !== 'none' &&
      element.scrollHeight > element.clientHeight + parseFloat(style.fontSize) / 2;
    if (overflowsWidth || overflowsLines) clippedTexts.push({ defect: 'truncated', text });

    const textNodes = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (textNodes.nextNode()) {
      const node = textNodes.currentNode;
      for (const word of (node.textContent ?? '').matchAll(/[\p{Script=Latin}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) clippedTexts.push({ defect: 'splitWord', text: word[0] });
      }
    }

    let container = element.parentElement;
    while (container && getComputedStyle(container).overflowX !== 'auto') {
      container = container.parentElement;
    }
    const { left, right } = element.getBoundingClientRect();
    const crossesEdge = left < -tolerancePx || right > window.innerWidth + tolerancePx;
    if (crossesEdge && !container) clippedTexts.push({ defect: 'offScreen', text });
  }

  // A placeholder has no layout to measure, but the same text as a value has.
  for (const input of document.querySelectorAll<HTMLInputElement>('input:placeholder-shown')) {
    if (!input.checkVisibility()) continue;
    input.value = input.placeholder;
    const isTruncated = input.scrollWidth > input.clientWidth + tolerancePx;
    input.value = '';
    if (isTruncated) clippedTexts.push({ defect: 'truncated', text: input.placeholder });
  }
  return clippedTexts;
}
