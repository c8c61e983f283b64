import type { SectionProps } from '../panel/sectionProps';
import type { Scenario } from '../scenario';

declare global {
  interface Window {
    /** Read by the dev panel and by browser tests. */
    ferahDev?: SectionProps;
    /** Set by a browser test before the page loads. */
    ferahScenario?: Scenario;
  }
}
