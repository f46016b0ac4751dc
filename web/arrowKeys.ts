import {minBy} from 'es-toolkit';

const GROUP_SELECTOR = '[role=tablist], [role=radiogroup]';
const ITEM_SELECTOR = ':is([role=tab], [role=radio]):not([aria-disabled=true])';
const SELECTED_SELECTOR = '[aria-selected=true], [aria-checked=true]';

function listItems(group: Element): HTMLElement[] {
  return Array.from(group.querySelectorAll<HTMLElement>(ITEM_SELECTOR));
}

/** Returns the nearest item below (`direction` 1) or above (-1), as a calendar or a wrapped row of chips has. */
function findItemInNextRow(
  items: HTMLElement[],
  item: HTMLElement,
  direction: 1 | -1,
): HTMLElement | undefined {
  const origin = item.getBoundingClientRect();
  const candidates = items
    .map(element => {
      const {x, y} = element.getBoundingClientRect();
      return {element, x: x - origin.x, y: (y - origin.y) * direction};
    })
    .filter(({y}) => y > origin.height / 2);
  return minBy(candidates, ({x, y}) => Math.hypot(x, y))?.element;
}

function findTargetItem(
  items: HTMLElement[],
  item: HTMLElement,
  key: string,
): HTMLElement | undefined {
  const index = items.indexOf(item);
  const nextItem = items[(index + 1) % items.length];
  const previousItem = items.at(index - 1);
  switch (key) {
    case 'ArrowRight':
      return nextItem;
    case 'ArrowLeft':
      return previousItem;
    case 'ArrowDown':
      return findItemInNextRow(items, item, 1) ?? nextItem;
    case 'ArrowUp':
      return findItemInNextRow(items, item, -1) ?? previousItem;
    case 'Home':
      return items[0];
    case 'End':
      return items.at(-1);
    default:
      return undefined;
  }
}

/** Leaves one tab stop in `group`: the focused item, or else the selected one, or else the first. */
function updateTabStop(group: Element): void {
  const items = listItems(group);
  const tabStop =
    items.find(item => item === document.activeElement) ??
    items.find(item => item.matches(SELECTED_SELECTOR)) ??
    items[0];
  for (const item of items) {
    item.tabIndex = item === tabStop ? 0 : -1;
  }
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key === 'Tab') {
    document.querySelectorAll(GROUP_SELECTOR).forEach(updateTabStop);
    return;
  }
  const {target} = event;
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (hasModifier || !(target instanceof HTMLElement)) {
    return;
  }
  const group = target.closest(GROUP_SELECTOR);
  const item = group && findTargetItem(listItems(group), target, event.key);
  if (item) {
    event.preventDefault();
    item.focus();
    if (item.role === 'tab') {
      item.click();
    }
  }
}

/**
 * Makes each tab list and radio group one tab stop that the arrow keys move within. react-native-web sets only the roles.
 * A radio button still needs Space or Enter, because choosing one may close its dialog or apply a setting.
 */
export function enableArrowKeys(): void {
  // A TextInput stops the propagation of its key events, so this listens in the capture phase.
  document.addEventListener('keydown', handleKeyDown, {capture: true});
}
