/** Returns `points` with its sign, as in "+50", "−20" or "0". */
export function formatScoreChange(points: number): string {
  if (points < 0) return `−${-points}`;
  return points > 0 ? `+${points}` : '0';
}
