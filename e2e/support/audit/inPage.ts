// These run inside the page, so each stands alone.

/** Scales text as a phone does, which a browser won't: each Text and TextInput, up to its own limit. */
export function scaleText(scale: number) {
  function limitOf(element: Element) {
    const key = Object.keys(element).find((name) => /^__reactFiber/.test(name));
    // The limit is a prop of the nearest components, and never reaches the page.
    let owner = element[key].return;
    for (; typeof owner.type !== 'string'; owner = owner.return) {
      const props = owner.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const text of document.querySelectorAll('#root [dir="auto"]')) {
    // An animation overrides a style and leaves React's own as it is.
    for (const earlier of text.getAnimations()) earlier.cancel();
    const factor = Math.min(scale, limitOf(text));
    if (factor === 1) continue;

    const { fontSize, lineHeight } = getComputedStyle(text);
    const grown = (size: string) =>
      size.replace(/[\d.]+/, (points) => String(+points * factor));
    text.animate(
      { fontSize: grown(fontSize), lineHeight: grown(lineHeight) },
      { fill: 'forwards' }
    );
  }
}

/** Says what is wrong with the layout of the screen or sheet in front. */
export async function layoutFaults(longestWord: number) {
  const CONTROLS =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const TOUCH_SIZE = 44;
  const SLACK = 2;
  const WORD = /(?<=^|\s)[\w:]+(?=[.,?]?(\s|$))/g;
  const LEAST_ROOM = 100;

  function sticksOut(element: Element) {
    const own = element.getBoundingClientRect();
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, display, position } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      if (display === 'contents') continue;
      const { left, right } = box.getBoundingClientRect();
      if (own.left < left - SLACK || own.right > right + SLACK) return true;
      // A badge overhangs its corner on purpose.
      if (position === 'absolute')
        return own.left < 0 || own.right > innerWidth + SLACK;
    }
    return false;
  }

  /** A tall header and footer can leave no room between them, or run off the screen. */
  function isOutOfReach(element: Element) {
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowY === 'auto')
        return box.clientHeight < Math.min(LEAST_ROOM, box.scrollHeight);
    }
    return element.getBoundingClientRect().bottom > innerHeight + SLACK;
  }

  function brokenWords(element: Element) {
    const texts = [...element.childNodes].filter((one) => one instanceof Text);
    return texts.flatMap((text) =>
      [...text.data.matchAll(WORD)].filter((word) => {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const lines = [...range.getClientRects()].map(({ top }) => top);
        return word[0].length <= longestWord && new Set(lines).size > 1;
      })
    );
  }

  // Lists and grids take a frame to measure themselves, and one to draw.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  const faults: string[] = [];
  for (const element of document.querySelectorAll<HTMLElement>(
    `${CONTROLS}, [dir="auto"]`
  )) {
    if (
      element.closest('[aria-hidden="true"]') ||
      !element.checkVisibility({ visibilityProperty: true })
    )
      continue;
    const name = element.ariaLabel ?? element.innerText;
    const { width, height } = element.getBoundingClientRect();
    const note = (fault: string) =>
      faults.push(`“${name.replace(/\s+/g, ' ').slice(0, 40)}” ${fault}`);

    if (sticksOut(element)) note('overflows sideways');
    if (isOutOfReach(element)) note('is out of reach');
    for (const [word] of brokenWords(element)) note(`breaks within “${word}”`);
    if (!element.matches(CONTROLS)) continue;
    if (!/[\p{L}\p{N}]/u.test(name)) note('has no name');
    if (Math.round(Math.min(width, height)) < TOUCH_SIZE)
      note(`is only ${width} by ${height}`);
  }
  return faults;
}
