import type { Page } from '@playwright/test';

/** A path through the app in a new browser profile. Select by test id: the language varies. */
export type Scene = {
  name: string;
  /** URL parameters of the dev entry. The default is `onboarded`. */
  parameters?: string;
  /** `capture` saves the page as `<scene name>-<step name>.png`. */
  run(page: Page, capture: (stepName: string) => Promise<void>): Promise<void>;
};
