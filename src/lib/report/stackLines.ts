import type { Point } from './style';
import type { TextLine } from './typesetter';
import type { TextItem } from './types';

/** Positions lines below each other. A right-to-left line ends at `right`, if that is given. */
export function stackLines(
  lines: readonly TextLine[],
  { x, y, right }: Point & { right?: number },
): TextItem[] {
  let lineY = y;

  return lines.map(line => {
    const lineX = line.isRightToLeft && right ? right - line.width : x;
    const item: TextItem = { kind: 'text', line, x: lineX, y: lineY };
    lineY += line.height;
    return item;
  });
}
