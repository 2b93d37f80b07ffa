import { expect } from '@playwright/test';

const shown = (page, id) => page.getByTestId(id).filter({ visible: true });

export const chartPoints = (page) => shown(page, 'chart-point');
export const chartReading = (page) => shown(page, 'chart-reading');

const centres = (locator) =>
  locator.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2, text: element.textContent };
    }),
  );

/** Reads a chart as a person would: each drawn thing's place on screen, against the axis labels. */
export async function readChart(page, pointCount) {
  await expect(chartPoints(page)).toHaveCount(pointCount);
  const [first, second] = (await centres(shown(page, 'chart-tick'))).map(({ y, text }) => ({
    y,
    value: Number(text.replaceAll(',', '')),
  }));
  const valueAt = (y) =>
    first.value + ((y - first.y) * (second.value - first.value)) / (second.y - first.y);

  const edges = await shown(page, 'chart-band').evaluateAll((bands) =>
    bands.flatMap(({ ownerSVGElement: drawing }) => {
      const { x, y } = drawing.getBoundingClientRect();
      const path = drawing.querySelector('[data-testid=chart-band-edges]').getAttribute('d');
      return [...path.matchAll(/M(\S+) ([^H]+)H([^M]+)/g)].map(([, left, top, right]) => ({
        left: x + +left,
        right: x + +right,
        y: y + +top,
      }));
    }),
  );
  return (await centres(chartPoints(page))).map(({ x, y }) => ({
    x,
    y,
    value: valueAt(y),
    limits: edges
      .filter(({ left, right }) => left <= x && x <= right)
      .map((edge) => valueAt(edge.y)),
  }));
}

/** Whether the drawn line passes through each of these places on screen. */
export function lineTouches(page, points) {
  return page
    .locator('[role=img] path[stroke-width="2.5"]')
    .evaluate(
      (line, places) =>
        places.every(({ x, y }) =>
          line.isPointInStroke(new DOMPoint(x, y).matrixTransform(line.getScreenCTM().inverse())),
        ),
      points,
    );
}
