const OUTPUT_DIRECTORY = 'screenshots';
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_EXTRA_HEIGHT = 1600;
const LARGE_TEXT_SCALE = 1.3;

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** react-native-web has no font scale, so this enlarges every text that is not an icon. */
function scaleText(scale) {
  const texts = [...document.querySelectorAll('[dir="auto"], span, input, textarea')]
    .map((element) => ({ element, ...getComputedStyle(element) }))
    .filter(({ fontFamily }) => fontFamily.startsWith('Inter'));
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Creates the functions that write `screenshots/<language>/<screen>.<state>.<variant>.png`. */
export function createCapture({ page, waitUntilIdle }, { screen, language }) {
  const waitForLayout = () => waitUntilIdle({ ignoresRequests: true });

  async function saveScreenshot(state, variant) {
    await waitForLayout();
    const path = `${OUTPUT_DIRECTORY}/${language}/${screen.name}.${state}.${variant}.png`;
    await page.screenshot({ path });
  }

  async function captureThemes(state) {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(state, `${colorScheme}-${page.viewportSize().width}`);
    }
  }

  /** The small phone's "ready" picture grows to show the content below the fold. */
  async function captureState(state) {
    await captureThemes(state);
    await page.setViewportSize(SMALL_PHONE);
    if (state === 'ready') {
      await waitForLayout();
      const extraHeight = Math.min(await page.evaluate(measureHiddenHeight), MAX_EXTRA_HEIGHT);
      await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height + extraHeight });
      await waitUntilIdle();
    }
    await captureThemes(state);
    await page.setViewportSize(REGULAR_PHONE);
  }

  /** Must be the page's last capture, because the text stays large. */
  async function captureLargeText() {
    await waitForLayout();
    await page.evaluate(scaleText, LARGE_TEXT_SCALE);
    await saveScreenshot('largeText', `light-${REGULAR_PHONE.width}`);
  }

  return { captureState, captureLargeText };
}
