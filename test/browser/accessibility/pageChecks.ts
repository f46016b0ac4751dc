import {AxeBuilder} from '@axe-core/playwright';

// Each check returns one line for each fault that it finds in the topmost dialog, or else in the page.

const DIALOG_SELECTOR = '[aria-modal=true]';

export async function listAxeFaults(page) {
  const hasDialog = await page.locator(DIALOG_SELECTOR).isVisible();
  // The default mode opens another page for each run, to merge the results of frames. The app has no frames.
  const {violations} = await new AxeBuilder({page})
    .include(hasDialog ? DIALOG_SELECTOR : 'html')
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes: [node]}) => `${id}: ${node.html} ${node.failureSummary}`);
}

function getTopLayer(page) {
  return page.locator(`body, ${DIALOG_SELECTOR}`).last();
}

/** Every pressable element must have a role, take the focus, show it, and scroll to where nothing covers it. */
export async function listControlFaults(page) {
  // Chromium draws the focus ring only after a key press.
  await page.keyboard.press('Shift');
  return getTopLayer(page).evaluate(layer => {
    function isPressable(element) {
      return getComputedStyle(element).cursor === 'pointer';
    }

    function findFault(control) {
      if (!control.matches('[role], button, input, textarea')) {
        return 'has no role';
      }
      control.focus();
      if (document.activeElement !== control || control.tabIndex < 0) {
        return 'takes no focus';
      }
      if (getComputedStyle(control).outlineStyle === 'none') {
        return 'has no focus ring';
      }
      control.scrollIntoView({block: 'center', inline: 'center'});
      const {x, y, width, height} = control.getBoundingClientRect();
      const topElement = document.elementFromPoint(
        x + width / 2,
        y + height / 2,
      );
      const isReachable =
        control.contains(topElement) ||
        getComputedStyle(control).pointerEvents === 'none';
      return isReachable ? null : 'is covered or out of reach';
    }

    return [...layer.querySelectorAll('*')]
      .filter(
        element =>
          (element.matches('input, textarea') ||
            (isPressable(element) && !isPressable(element.parentElement))) &&
          element.checkVisibility({opacityProperty: true}),
      )
      .flatMap(control => {
        const fault = findFault(control);
        return fault
          ? `"${control.ariaLabel ?? control.textContent}" ${fault}`
          : [];
      });
  });
}

/** No text may cross the edge of its control, or of a container that does not scroll. An ellipsis is deliberate. */
export function listClippedTexts(page) {
  return getTopLayer(page).evaluate(layer => {
    // A line box extends this far beyond its glyphs.
    const LEADING_EM = 0.2;
    const AXES = [
      {overflow: 'overflowX', start: 'left', end: 'right'},
      {overflow: 'overflowY', start: 'top', end: 'bottom'},
    ];

    function isClipped(text, {overflow, start, end}) {
      const textBox = text.getBoundingClientRect();
      const tolerance =
        LEADING_EM * parseFloat(getComputedStyle(text).fontSize);
      for (
        let parent = text.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const mode = getComputedStyle(parent)[overflow];
        if (mode === 'auto' || mode === 'scroll') {
          return false;
        }
        const box = parent.getBoundingClientRect();
        const excess = Math.max(
          box[start] - textBox[start],
          textBox[end] - box[end],
        );
        if (
          excess > tolerance &&
          (mode !== 'visible' || parent.matches('button'))
        ) {
          return true;
        }
      }
      return false;
    }

    // react-native-web sets `dir` on every Text.
    return [...layer.querySelectorAll('[dir=auto]:not(:empty)')]
      .filter(text => text.checkVisibility({opacityProperty: true}))
      .filter(text => AXES.some(axis => isClipped(text, axis)))
      .map(text => `"${text.textContent}" is clipped`);
  });
}
