/** Shares `total` among those who want some. Small wants are met whole, and the rest split evenly. */
export function shareOut(total: number, wants: readonly number[]): number[] {
  const shares = wants.map(() => 0);
  const smallestFirst = [...wants.entries()].sort(([, a], [, b]) => a - b);
  let left = total;
  smallestFirst.forEach(([index, want], served) => {
    const share = Math.min(want, Math.floor(left / (wants.length - served)));
    shares[index] = share;
    left -= share;
  });
  return shares;
}
