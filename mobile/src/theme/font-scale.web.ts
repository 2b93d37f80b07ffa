import { create } from 'zustand';

// A browser reports no font scale, so a hidden line of text is measured instead.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;top:0;visibility:hidden;font:20px/1 sans-serif';
probe.textContent = '\u00a0';
document.body.append(probe);

const useMeasured = create(() => 1);
new ResizeObserver(() => useMeasured.setState(probe.offsetHeight / 20)).observe(probe);

export function useFontScale(): number {
  return useMeasured();
}
