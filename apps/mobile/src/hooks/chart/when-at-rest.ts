import type { Chart, ChartStore } from './chart-store';

/** Acts each time the chart has stood still for so many milliseconds. Returns the way to stop. */
export function whenAtRest(store: ChartStore, delay: number, act: (chart: Chart) => void) {
  const wait = () => setTimeout(() => act(store.getState()), delay);
  let timer = wait();
  const unsubscribe = store.subscribe(() => {
    clearTimeout(timer);
    timer = wait();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
