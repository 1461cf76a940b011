/** Runs in the page. Lists text that is cut off or overlaps, small targets and cramped scrolling. */
export function layoutFaults() {
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const all = (selector) => [...root.querySelectorAll(selector)].filter(shown);
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const faults = [];

  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');

  for (const control of all(
    'button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`${nameOf(control)} is under 44 points`);
  }

  for (const pane of all('div').filter((each) => scrolls(each, 'overflowY'))) {
    const cramped = pane.clientHeight < 110 && pane.scrollHeight > pane.clientHeight + 1;
    if (cramped) faults.push(`${nameOf(pane)} scrolls in only ${pane.clientHeight} points`);
  }

  const texts = all('[dir=auto]:not(input)').map((element) => ({
    element,
    box: element.getBoundingClientRect(),
    pane: ancestors(element).find(
      (each) => scrolls(each, 'overflowY') || scrolls(each, 'overflowX'),
    ),
  }));
  texts.forEach(({ element, box, pane }, index) => {
    const limit = (
      element.closest('button, [role=radio]') ?? element.parentElement
    ).getBoundingClientRect();
    const inWindow =
      (pane && scrolls(pane, 'overflowX')) || (box.left >= -1 && box.right <= innerWidth + 1);
    const inParent = box.right <= limit.right + 1 && box.bottom <= limit.bottom + 1;
    if (!inWindow || !inParent) faults.push(`${nameOf(element)} is cut off`);

    const words = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (words.nextNode()) {
      for (const { 0: word, index: start } of words.currentNode.data.matchAll(/[a-z]{2,}/gi)) {
        const range = new Range();
        range.setStart(words.currentNode, start);
        range.setEnd(words.currentNode, start + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lines.size > 1) faults.push(`"${word}" breaks in the middle`);
      }
    }

    for (const other of texts.slice(index + 1).filter((each) => each.pane === pane)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (across > 2 && down > 2)
        faults.push(`${nameOf(element)} overlaps ${nameOf(other.element)}`);
    }
  });
  return [...new Set(faults)];
}
