import { expect, test } from '@playwright/test';
import { findGeometryProblems } from './support/geometry';

const PAGES = [
  {
    name: 'text that its container clips',
    html: '<div style="width: 20px; overflow: hidden">Odometer</div>',
    expectedProblems: ['Clipped text: "Odometer"'],
  },
  {
    name: 'text beyond the edge of the page',
    html: '<div style="position: absolute; left: 370px">Odometer</div>',
    expectedProblems: ['Clipped text: "Odometer"'],
  },
  {
    name: 'text that leaves its control',
    html: '<div role="button" style="width: 48px; height: 48px">Speedometer</div>',
    expectedProblems: ['Clipped text: "Speedometer"'],
  },
  {
    name: 'overlapping text',
    html: '<div>108</div><div style="margin-top: -14px">km/h</div>',
    expectedProblems: ['Overlapping text: "108" and "km/h"'],
  },
  {
    name: 'a control under 48 px',
    html: '<div role="button" style="height: 47px">Stop</div>',
    expectedProblems: ['Small control: "Stop"'],
  },
  {
    name: 'nothing for text that scrolling reveals',
    html: '<div style="height: 20px; overflow: auto">Trips<br>Walks</div><div>History</div>',
    expectedProblems: [],
  },
];

for (const { name, html, expectedProblems } of PAGES) {
  test(`the geometry check reports ${name}`, async ({ page }) => {
    await page.setContent(html);

    expect(await findGeometryProblems(page)).toEqual(expectedProblems);
  });
}
