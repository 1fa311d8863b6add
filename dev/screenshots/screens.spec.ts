import {test} from '../../test/e2e/PreviewPage';
import {ANIMATION_DELAY_MS, COLOR_SCHEMES, OUTPUT_DIRECTORY} from './Scenario';
import {SCREEN_SCENARIOS} from './screenScenarios';

const VIEWPORTS = {
  portrait: {width: 360, height: 780},
  small: {width: 320, height: 568},
  landscape: {width: 780, height: 360},
};

for (const colorScheme of COLOR_SCHEMES) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const [name, {runSteps, ...state}] of Object.entries(
      SCREEN_SCENARIOS,
    )) {
      const path = `screens-${viewportName}-${colorScheme}/${name}.png`;
      test(path, async ({preview, page}) => {
        await page.setViewportSize(viewport);
        await preview.openApp({isServiceRunning: false, ...state});
        if (colorScheme === 'dark') {
          await preview.togglePanelCheckbox('Dark mode');
        }
        await runSteps?.(preview);
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        await page.screenshot({path: `${OUTPUT_DIRECTORY}/${path}`});
      });
    }
  }
}
