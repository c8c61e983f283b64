import { SECOND_MS, type Instant } from './units';

/** Calls `onTick` at each whole second of `getNow`. Returns the stop function. */
export function startSecondTicker(
  getNow: () => Instant,
  onTick: (now: Instant) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick(getNow());
      },
      SECOND_MS - (getNow() % SECOND_MS),
    );
  }

  scheduleTick();
  return () => clearTimeout(timer);
}
