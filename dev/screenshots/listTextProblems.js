/**
 * Runs in the page. Describes each visible word that is split across two lines, or that extends
 * past the screen's edge outside a horizontal scroll view. Text with an e-mail address is skipped.
 */
export const listTextProblems = () => {
  const isInHorizontalScrollView = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement));

  const findProblem = (textNode, { 0: word, index }) => {
    const range = new Range();
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const rectangles = [...range.getClientRects()];
    if (new Set(rectangles.map(({ top }) => top)).size > 1) return [`"${word}" is split`];
    const isPastEdge = rectangles.some(({ right }) => right > window.innerWidth);
    return isPastEdge && !isInHorizontalScrollView(textNode.parentElement)
      ? [`"${word}" is clipped`]
      : [];
  };

  const problems = [...document.querySelectorAll('div[dir=auto], h1, span')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(element => [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE))
    .filter(textNode => !textNode.data.includes('@'))
    .flatMap(textNode =>
      [...textNode.data.matchAll(/[\p{L}\p{M}\p{N}]{2,}/gu)].flatMap(match =>
        findProblem(textNode, match)
      )
    );
  return [...new Set(problems)];
};
