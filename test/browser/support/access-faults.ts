import axe from 'axe-core';

/** What axe finds serious or critical in a page or a frame, leaving out the frames inside it. */
export async function accessFaults(page, options = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async more => {
    const { violations } = await window.axe.run({
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
      selectors: false,
      ...more,
    });
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(
        ({ id, nodes: [node] }) => `${id}: ${node.html} ${node.failureSummary}`,
      );
  }, options);
}
