/* eslint-env browser */
import axe from 'axe-core';

/** The page's policy forbids script tags of ours, so axe comes in before it. */
export const installAxe = page => page.addInitScript({ content: axe.source });

export async function accessFaults(page) {
  // A dialog or toast that is still fading in has no contrast yet.
  await page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[data-testid^=modal], [data-testid=toastAnimatedContainer]:has([role=alert])',
      ),
    ].every(part => getComputedStyle(part).opacity === '1'),
  );
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/** Text and controls that pass the window's edge, and text that is cut short. */
export const fitFaults = page =>
  page.evaluate(() => {
    const elements = [...document.querySelectorAll('#root *')];
    const sideScrollers = elements.filter(
      element => getComputedStyle(element).overflowX === 'auto',
    );
    return elements.flatMap(element => {
      const hasText = [...element.childNodes].some(
        node => node.nodeType === Node.TEXT_NODE,
      );
      if (
        !(hasText || element.matches('[role], button, input, textarea')) ||
        element.closest('[aria-hidden=true]') ||
        !element.checkVisibility()
      ) {
        return [];
      }
      const { left, right } = element.getBoundingClientRect();
      const outside =
        (left < -1 || right > innerWidth + 1) &&
        !sideScrollers.some(scroller => scroller.contains(element));
      const cut =
        hasText &&
        getComputedStyle(element).overflow !== 'visible' &&
        (element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 1);
      return outside || cut
        ? [`${outside ? 'outside' : 'cut'}: ${element.textContent}`]
        : [];
    });
  });
