/** Whether an edit keeps at least half of a text, and so corrects it and does not replace it. */
export function isCorrection(before: string, after: string): boolean {
  const most = Math.min(before.length, after.length);
  let start = 0;
  while (start < most && before[start] === after[start]) start += 1;
  let end = 0;
  while (start + end < most && before[before.length - 1 - end] === after[after.length - 1 - end]) end += 1;
  return (start + end) * 2 >= before.length;
}
