export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Item {
  name: string;
  /** Items scroll together when this is equal. -1 is fixed to the screen. */
  scrollerIndex: number;
}

export interface TextItem extends Item {
  lines: Box[];
  /** The intersection of the viewport and the ancestors that cut off their overflow, unbounded along a scroll axis. */
  clipBox: Box;
  /** Index in `controls` of the control that contains the text, or -1. */
  controlIndex: number;
  /** Words that wrap in their middle. */
  brokenWords: string[];
}

export interface ControlItem extends Item {
  box: Box;
  testId: string | null;
}

export interface PageMeasurements {
  texts: TextItem[];
  controls: ControlItem[];
}

/** Runs in the browser, so it uses nothing from outside its own body. */
export function measurePage(): PageMeasurements {
  const UNBOUNDED = 1e9;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isVisible = (element: Element): boolean =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  const toBox = ({ left, top, right, bottom }: DOMRect): Box => ({ left, top, right, bottom });
  const scrollers: Element[] = [];

  function listAncestors(element: Element): Element[] {
    return element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];
  }

  function getScrollerIndex(element: Element): number {
    const scroller = listAncestors(element).find((ancestor) => getComputedStyle(ancestor).overflow.includes('auto'));
    if (scroller && !scrollers.includes(scroller)) scrollers.push(scroller);
    return scroller ? scrollers.indexOf(scroller) : -1;
  }

  function getClipBox(element: Element): Box {
    const box = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
    for (const ancestor of listAncestors(element).reverse()) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const { left, top, right, bottom } = ancestor.getBoundingClientRect();
      if (overflowX === 'hidden')
        Object.assign(box, { left: Math.max(box.left, left), right: Math.min(box.right, right) });
      if (overflowY === 'hidden')
        Object.assign(box, { top: Math.max(box.top, top), bottom: Math.min(box.bottom, bottom) });
      if (overflowY === 'auto') Object.assign(box, { top: -UNBOUNDED, bottom: UNBOUNDED });
    }
    return box;
  }

  function measureRange(node: Node, start: number, end: number): Box[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0).map(toBox);
  }

  function measureText(node: Node, element: Element): TextItem {
    const text = node.textContent ?? '';
    const words = [...text.matchAll(/[\p{Script=Latin}\p{Script=Arabic}]+/gu)];
    const isBroken = ({ 0: word, index }: RegExpExecArray): boolean => {
      const boxes = measureRange(node, index, index + word.length);
      return boxes.some(({ top, bottom }) => (top + bottom) / 2 > boxes[0].bottom);
    };
    return {
      name: text,
      scrollerIndex: getScrollerIndex(element),
      lines: [...text.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => measureRange(node, index, index + word.length)),
      clipBox: getClipBox(element),
      controlIndex: controlElements.findIndex((control) => control.contains(element)),
      brokenWords: words.filter(isBroken).map(([word]) => word),
    };
  }

  const controlElements = [
    ...root.querySelectorAll('[role="button"], [role="link"], [role="radio"], [role="switch"]'),
  ].filter(isVisible);
  const controls = controlElements.map((element) => ({
    name: element.getAttribute('aria-label') ?? '',
    testId: element.getAttribute('data-testid'),
    box: toBox(element.getBoundingClientRect()),
    scrollerIndex: getScrollerIndex(element),
  }));

  const texts: TextItem[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (element && isVisible(element)) texts.push(measureText(walker.currentNode, element));
  }
  return { texts, controls };
}
