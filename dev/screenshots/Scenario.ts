import type {PreviewPage, PreviewState} from '../../test/e2e/PreviewPage';

export const OUTPUT_DIRECTORY = 'build/screenshots';
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Lets sheets, switches and map labels finish their animations. */
export const ANIMATION_DELAY_MS = 700;

/** The state in which the preview opens, and the steps before the screenshot. */
export interface Scenario extends PreviewState {
  runSteps?(preview: PreviewPage): Promise<void>;
}
