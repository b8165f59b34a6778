import AxeBuilder from '@axe-core/playwright';
import en from '../../locales/en.json';
import ja from '../../locales/ja.json';
import { test as baseTest, expect } from './fixtures';

const TEXTS_BY_LANGUAGE = { en, ja };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 350;
// A key that i18next did not find, or a value that was not filled in.
const RAW_TEXT = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|undefined|NaN`,
);

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Saves the screen at both sizes, and checks it for access and raw text. */
async function captureScreen(page, language, name) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `gallery/${name}.${language}.${viewport.width}.png`,
    });
  }
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  expect
    .soft(await page.locator('#root').innerText(), name)
    .not.toMatch(RAW_TEXT);
}

/**
 * Defines a gallery test for each language. `run` receives the fixtures, with
 * `texts` (that language's locale file) and `capture(page, name)`.
 */
export default function defineGallery(title, run) {
  Object.entries(TEXTS_BY_LANGUAGE).forEach(([language, texts]) => {
    baseTest(`${title} (${language})`, ({ backend, scenario, openPhone }) =>
      run({
        backend,
        scenario,
        language,
        texts,
        openPhone: (user, options) => openPhone(user, { language, ...options }),
        capture: (page, name) => captureScreen(page, language, name),
      }),
    );
  });
}
