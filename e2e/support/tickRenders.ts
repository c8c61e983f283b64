import type { Page } from '@playwright/test';

const TAB_NAMES = ['Times', 'Journal', 'Programs', 'Calendar', 'Today'];
const SAMPLED_TICK_COUNT = 2;

/** The first ticks can coincide with the last renders of a navigation. */
const WARM_UP_TICK_COUNT = 2;

/** During the fast, so that Today also counts down to iftar. */
export const RAMADAN_MORNING = '2027-02-15T10:00:00+03:00';

interface Fiber {
  type: unknown;
  flags: number;
  memoizedProps: { direction?: string } | null;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  interface Window {
    renderCount: number;
  }
}

/** An init script. It counts component renders as React DevTools does. */
export function installRenderCounter(): void {
  function countRenders(fiber: Fiber): number {
    const isComponent = fiber.type !== null && typeof fiber.type !== 'string';
    // react-native-web wraps each Text in a provider of direction that no phone has.
    const isBrowserOnly = fiber.memoizedProps?.direction === 'auto';
    // The lowest bit is React's PerformedWork flag.
    let count = isComponent && !isBrowserOnly ? fiber.flags % 2 : 0;
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        count += countRenders(child);
      }
    }
    return count;
  }

  Object.assign(window, {
    renderCount: 0,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_: number, root: { current: Fiber }) {
        window.renderCount += countRenders(root.current);
      },
    },
  });
}

export async function mountAllTabs(page: Page): Promise<void> {
  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
  }
}

/** Moves the frozen clock by a second. Returns the renders until the countdowns show it. */
function countNextTickRenders(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const { ferahDev } = window;
    const timers = Array.from(document.querySelectorAll('[role="timer"]'));
    const initialTexts = timers.map(timer => timer.textContent);
    window.renderCount = 0;
    ferahDev?.controls
      .get('clock')
      .set({ frozenAt: ferahDev.runtime.services.clock.now() + 1000 });
    while (
      timers.some((timer, index) => timer.textContent === initialTexts[index])
    ) {
      await new Promise(requestAnimationFrame);
    }
    return window.renderCount;
  });
}

/** Returns the most components that one tick renders. Today must be on screen. */
export async function countTickRenders(page: Page): Promise<number> {
  await page.getByRole('timer').first().waitFor();
  await page.evaluate(() => window.ferahDev?.runtime.waitUntilIdle());
  const counts: number[] = [];
  for (
    let index = 0;
    index < WARM_UP_TICK_COUNT + SAMPLED_TICK_COUNT;
    index += 1
  ) {
    counts.push(await countNextTickRenders(page));
  }
  return Math.max(...counts.slice(WARM_UP_TICK_COUNT));
}
