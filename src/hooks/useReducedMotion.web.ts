const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return reducedMotionQuery.matches;
}
