/** Runs in the page. Lists text that is cut off or spills out of its box, and small targets. */
export function findLayoutFaults() {
  const faults = new Set();
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  function spills(line, element) {
    // A font's own box may be a little taller than its line.
    const slack = line.height * 0.15;
    let [scrollsX, scrollsY] = [false, false];
    for (; element !== document.body; element = element.parentElement) {
      const { display, overflowX, overflowY, position } = getComputedStyle(element);
      const box = element.getBoundingClientRect();
      scrollsX ||= scrolls(overflowX);
      scrollsY ||= scrolls(overflowY);
      const hasNoBox =
        display === 'contents' || (overflowX === 'visible' && box.width * box.height === 0);
      if (hasNoBox || display === 'inline') continue;
      if (!scrollsX && (line.left < box.left - 1 || line.right > box.right + 1)) return true;
      if (!scrollsY && (line.top < box.top - slack || line.bottom > box.bottom + slack))
        return true;
      if (position === 'fixed') break;
    }
    return false;
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!shown(node.parentElement) || node.parentElement.closest('.glyph')) continue;
    // Word by word, since the space at the end of a line may hang outside it.
    for (const { 0: word, index } of node.textContent.matchAll(/\S+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if ([...range.getClientRects()].some((line) => spills(line, node.parentElement))) {
        faults.add(`clipped: ${node.textContent.slice(0, 60)}`);
      }
    }
  }

  for (const input of [...root.querySelectorAll('input')].filter(shown)) {
    const name = input.getAttribute('aria-label');
    if (input.scrollHeight > input.clientHeight + 1) faults.add(`clipped input: ${name}`);
    if (input.placeholder && !input.value) {
      const filled = Object.assign(input.cloneNode(), { value: input.placeholder });
      Object.assign(filled.style, { position: 'absolute', width: `${input.offsetWidth}px` });
      input.after(filled);
      if (filled.scrollWidth > filled.clientWidth + 1) faults.add(`clipped placeholder: ${name}`);
      filled.remove();
    }
  }

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map(
    (role) => `[role=${role}]`,
  );
  for (const target of [...root.querySelectorAll(`input, textarea, ${roles}`)].filter(shown)) {
    const { width, height } = target.getBoundingClientRect();
    const inSentence = getComputedStyle(target).display === 'inline';
    if (!inSentence && Math.min(width, height) < 43.5) {
      faults.add(`small target: ${target.getAttribute('aria-label') ?? target.textContent}`);
    }
  }
  return [...faults];
}
