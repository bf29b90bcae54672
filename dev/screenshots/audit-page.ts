// Playwright serializes these functions into the page, so each must be self-contained.

/** Lists the clipped, overlapping or broken text and the unlabelled controls that a user could see. */
export function findLayoutProblems(): string[] {
  const TOLERANCE = 2;
  // An address, a compound or a word of a script with no spaces may wrap anywhere.
  const UNBREAKABLE_WORD = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\d,]{2,14}$/u;
  const CONTROLS =
    'input, textarea, button, [role=button], [role=link], [role=tab], [role=switch], [role=checkbox], [role=radio]';
  const isExposed = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  const root =
    [...document.querySelectorAll('[role=dialog], [role=alertdialog]')].findLast(isExposed) ??
    document.body;
  const problems = new Set<string>();

  function intersect(first: DOMRect, second: DOMRect): DOMRect {
    const left = Math.max(first.left, second.left);
    const top = Math.max(first.top, second.top);
    const width = Math.max(0, Math.min(first.right, second.right) - left);
    return new DOMRect(left, top, width, Math.max(0, Math.min(first.bottom, second.bottom) - top));
  }

  /** Returns the visible part of a word. Scrolling and an ellipsis hide text on purpose. */
  function clipWord(element: Element, word: DOMRect, text: string): DOMRect {
    let visible = word;
    let isHiddenOnPurpose = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.overflowX === 'visible' && style.overflowY === 'visible') continue;
      const clipped = intersect(visible, ancestor.getBoundingClientRect());
      const hasEllipsis = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
      const isCutAcross =
        visible.width - clipped.width > TOLERANCE && !/auto|scroll/.test(style.overflowX);
      // react-native-web renders a locked ScrollView with hidden overflow and no touch action.
      const scrollsAlong = /auto|scroll/.test(style.overflowY) || style.touchAction === 'none';
      const isCutAlong = visible.height - clipped.height > word.height / 4 && !scrollsAlong;
      isHiddenOnPurpose ||= hasEllipsis && (isCutAcross || isCutAlong);
      if ((isCutAcross || isCutAlong) && !isHiddenOnPurpose)
        problems.add(`clipped text: "${text}"`);
      visible = clipped;
      if (visible.width === 0 || visible.height === 0) break;
    }
    return visible;
  }

  const words: { element: Element; rect: DOMRect; text: string }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const text = walker.currentNode.textContent?.trim().slice(0, 40);
    if (!element || !text || !isExposed(element)) continue;
    // Word by word, because the space at the end of a wrapped line hangs outside its box.
    for (const word of walker.currentNode.textContent?.matchAll(/\S+/g) ?? []) {
      const range = document.createRange();
      range.setStart(walker.currentNode, word.index);
      range.setEnd(walker.currentNode, word.index + word[0].length);
      const rects = [...range.getClientRects()]
        .map((wordRect) => clipWord(element, wordRect, text))
        .filter((rect) => rect.width > 0 && rect.height > 0);
      words.push(...rects.map((rect) => ({ element, text, rect })));
      const lineCount = new Set(rects.map((rect) => rect.bottom)).size;
      if (lineCount > 1 && UNBREAKABLE_WORD.test(word[0]))
        problems.add(`broken word: "${word[0]}"`);
    }
  }

  /** False when an opaque layer, such as a sticky header or a toast, lies between the two. */
  function areBothVisible(elements: Element[], { x, y, width, height }: DOMRect): boolean {
    const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
    // Text that overflows its own box is not hit, so its nearest ancestor gives its depth.
    const depths = elements.map((element) => stack.findIndex((layer) => layer.contains(element)));
    if (depths.includes(-1)) return false;
    return stack
      .slice(Math.min(...depths), Math.max(...depths))
      .every((layer) => getComputedStyle(layer).backgroundColor.startsWith('rgba'));
  }

  // Hit testing would otherwise miss a layer that lets touches through, such as a toast.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent = '* { pointer-events: auto !important }';
  words.forEach((first, index) => {
    for (const second of words.slice(index + 1)) {
      const shared = intersect(first.rect, second.rect);
      const isOverlap =
        shared.width > TOLERANCE &&
        shared.height > Math.min(first.rect.height, second.rect.height) / 3;
      if (
        isOverlap &&
        first.element !== second.element &&
        areBothVisible([first.element, second.element], shared)
      ) {
        problems.add(`overlapping text: "${first.text}" and "${second.text}"`);
      }
    }
  });
  hitTestStyle.remove();

  for (const control of root.querySelectorAll<HTMLElement & { labels?: NodeList | null }>(
    CONTROLS,
  )) {
    const label =
      control.getAttribute('aria-label') ?? control.labels?.[0]?.textContent ?? control.textContent;
    if (isExposed(control) && !/[\p{L}\p{N}]/u.test(label))
      problems.add(`unlabelled control: ${control.outerHTML.slice(0, 120)}`);
  }
  return [...problems];
}

/**
 * Applies a phone's text-size setting, which react-native-web ignores. The limits that a phone would
 * honor reach no DOM attribute, so they are read from the props of the rendering component.
 */
export function scaleText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  function getScale(element: Element): number {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
      Fiber | null | undefined;
    for (; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit) return Math.min(fontScale, limit);
    }
    return fontScale;
  }

  document.getElementById('text-scale')?.remove();
  const rules = [...document.querySelectorAll<HTMLElement>('[style*="font-size"]')].map(
    (element, index) => {
      const scale = getScale(element);
      const scaleLength = (length: string) =>
        length ? `${parseFloat(length) * scale}px` : 'normal';
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: ${scaleLength(element.style.fontSize)} !important; line-height: ${scaleLength(element.style.lineHeight)} !important; }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'text-scale',
      textContent: rules.join('\n'),
    }),
  );
}
