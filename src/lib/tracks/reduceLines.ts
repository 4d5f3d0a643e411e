import simplify from 'simplify-js';

import { visitEach, type Task } from '~/lib/async/task';
import type { Position } from '~/lib/geo/types';

import { createPlane } from './plane';

/** The map rebuilds a whole line at each change. */
export const MAP_LINE_LIMITS = { maxLineCount: 100, maxVertexCount: 3000 };

const BATCH_VERTEX_COUNT = 128;
const FIRST_TOLERANCE_M = 4;

function* simplifyLine<Vertex extends Position>(
  line: Vertex[],
  toleranceM: number,
): Task<Vertex[]> {
  const kept = line.slice(0, 1);

  for (let index = 0; index < line.length - 1; index += BATCH_VERTEX_COUNT) {
    const vertices = line.slice(index, index + BATCH_VERTEX_COUNT + 1);
    const [origin] = vertices;
    if (!origin) break;

    const { projectPosition } = createPlane(origin);
    const batch = vertices.map(vertex => {
      const { x, y } = projectPosition(vertex);
      return { x, y, vertex };
    });
    // The library returns the objects that it was given.
    const simplified = simplify(batch, toleranceM, true) as typeof batch;
    kept.push(...simplified.slice(1).map(({ vertex }) => vertex));
    yield;
  }
  return kept;
}

export function* joinLines<Vertex>(
  lines: readonly (readonly Vertex[])[],
): Task<Vertex[]> {
  const joined: Vertex[] = [];
  for (const line of lines) yield* visitEach(line, each => joined.push(each));
  return joined;
}

/** Simplifies lines for drawing, to at most `maxVertexCount` vertices in all. Over `maxLineCount` lines are joined into one. */
export function* reduceLines<Vertex extends Position>(
  lines: Vertex[][],
  limits: { maxLineCount: number; maxVertexCount: number },
): Task<Vertex[][]> {
  let reduced =
    lines.length > limits.maxLineCount ? [yield* joinLines(lines)] : lines;
  const countVertices = () =>
    reduced.reduce((count, line) => count + line.length, 0);

  for (
    let toleranceM = FIRST_TOLERANCE_M;
    countVertices() > limits.maxVertexCount;
    toleranceM *= 2
  ) {
    const simplified: Vertex[][] = [];
    for (const line of reduced) {
      simplified.push(yield* simplifyLine(line, toleranceM));
    }
    reduced = simplified;
  }
  return reduced;
}
