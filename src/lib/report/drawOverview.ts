import type { Task } from '~/lib/async/task';
import { formatCompassPoint } from '~/util/direction';

import {
  BADGE_RADIUS,
  DIRECTION_LENGTH,
  DOT_RADIUS,
  layOutOverview,
  movePoint,
  type Marker,
} from './overviewLayout';
import { COLORS, TEXT_STYLES, type Box, type Point } from './style';
import type { Entry, LayoutContext } from './types';

const LEGEND_HEIGHT = 26;
const MAX_SCALE_WIDTH = 130;
const INSET = 18;
const DIRECTION_HALF_ANGLE_DEG = 16;

interface Painter extends LayoutContext {
  document: PDFKit.PDFDocument;
}

const toPair = ({ x, y }: Point) => [x, y];

function drawCenteredText(
  { typesetter }: Painter,
  text: string,
  style: typeof TEXT_STYLES.value,
  center: Point,
) {
  typesetter.drawText(text, style, {
    x: center.x - typesetter.measureWidth(text, style) / 2,
    y: center.y - style.lineHeight / 2,
  });
}

/** A very short line with round caps is a quarter of the bytes of four curves, which shortens the page's compression. */
function drawDisc(
  { document }: Painter,
  { x, y }: Point,
  radius: number,
  color: string,
) {
  document.lineCap('round').lineWidth(2 * radius);
  document
    .moveTo(x, y)
    .lineTo(x + 0.01, y)
    .stroke(color);
}

function drawDirection(
  { document }: Painter,
  dot: Point,
  directionDeg: number,
  length = DIRECTION_LENGTH,
) {
  const corners = [-1, 0, 1].map(share =>
    movePoint(dot, directionDeg + share * DIRECTION_HALF_ANGLE_DEG, length),
  );
  document
    .save()
    .polygon(...[dot, ...corners].map(toPair))
    .fillOpacity(0.6)
    .fill(COLORS.direction)
    .restore();
}

function drawBadge(painter: Painter, { number, badge }: Marker) {
  const text = String(number);
  const style = {
    ...TEXT_STYLES.heading,
    fontSize: Math.min(8, 20 / text.length),
    color: COLORS.paper,
  };
  drawDisc(painter, badge, BADGE_RADIUS, COLORS.brand);
  drawCenteredText(painter, text, style, badge);
}

/** Draws layer by layer, so that nothing covers a point or a number. */
function* drawMarkers(painter: Painter, markers: Marker[]): Task<void> {
  const { document } = painter;

  for (const { dot, badge, directionDeg } of markers) {
    if (directionDeg !== null) drawDirection(painter, dot, directionDeg);
    document.moveTo(dot.x, dot.y).lineTo(badge.x, badge.y);
    document.lineWidth(0.5).stroke(COLORS.brand);
    yield;
  }
  for (const marker of markers) {
    drawDisc(painter, marker.dot, DOT_RADIUS, COLORS.text);
    drawBadge(painter, marker);
    yield;
  }
}

/** The grid's squares have the length of the scale bar, which starts on one of its lines. */
function drawGridAndScale(
  painter: Painter,
  frame: Box,
  pointsPerMetre: number,
) {
  const { document, typesetter, format } = painter;
  const { lengthM, label } = format.unitFormatter.getScaleLength(
    MAX_SCALE_WIDTH / pointsPerMetre,
  );
  const spacing = lengthM * pointsPerMetre;
  const right = frame.x + frame.width;
  const bottom = frame.y + frame.height;
  const start = { x: frame.x + INSET, y: bottom - INSET };

  for (let x = start.x; x < right; x += spacing) {
    document.moveTo(x, frame.y).lineTo(x, bottom);
  }
  for (let y = start.y; y > frame.y; y -= spacing) {
    document.moveTo(frame.x, y).lineTo(right, y);
  }
  document.lineWidth(0.5).stroke(COLORS.rule);

  document
    .moveTo(start.x, start.y - 5)
    .lineTo(start.x, start.y)
    .lineTo(start.x + spacing, start.y)
    .lineTo(start.x + spacing, start.y - 5)
    .lineWidth(1.25)
    .stroke(COLORS.text);
  typesetter.drawText(label, TEXT_STYLES.value, {
    x: start.x + 6,
    y: start.y - TEXT_STYLES.value.lineHeight - 1,
  });
}

function drawNorthArrow(painter: Painter, frame: Box) {
  const x = frame.x + frame.width - INSET - 6;
  const y = frame.y + INSET - 4;
  painter.document
    .polygon([x, y + 8], [x + 6, y + 26], [x, y + 22], [x - 6, y + 26])
    .fill(COLORS.text);
  drawCenteredText(
    painter,
    formatCompassPoint(0, painter.format.t),
    { ...TEXT_STYLES.heading, fontSize: 10 },
    { x, y },
  );
}

function drawLegend(painter: Painter, markers: Marker[], { x, y }: Point) {
  const { typesetter, format } = painter;
  const { t } = format;
  const style = TEXT_STYLES.label;
  const middleY = y + style.lineHeight / 2;
  let itemX = x;

  function drawLabel(text: string, symbolWidth: number) {
    typesetter.drawText(text, style, { x: itemX + symbolWidth, y });
    itemX += symbolWidth + typesetter.measureWidth(text, style) + 16;
  }

  drawDisc(
    painter,
    { x: itemX + DOT_RADIUS, y: middleY },
    DOT_RADIUS,
    COLORS.text,
  );
  drawLabel(t('Camera position'), 10);
  if (markers.some(marker => marker.directionDeg !== null)) {
    drawDirection(painter, { x: itemX, y: middleY }, 90, 16);
    drawLabel(t('Direction of view'), 22);
  }
  drawDisc(painter, { x: itemX + 6, y: middleY }, 6, COLORS.accuracy);
  drawLabel(t('Position accuracy'), 18);
  drawLabel(t('True north is up'), 0);
}

function* drawPlan(
  painter: Painter,
  entries: readonly Entry[],
  frame: Box,
): Task<Marker[]> {
  const { document } = painter;
  const traceFrame = () =>
    document.roundedRect(frame.x, frame.y, frame.width, frame.height, 6);
  const { markers, pointsPerMetre } = yield* layOutOverview(entries, frame);

  document.save();
  traceFrame().clip();
  traceFrame().fill(COLORS.panel);
  for (const { dot, accuracyRadius } of markers) {
    drawDisc(painter, dot, accuracyRadius, COLORS.accuracy);
    yield;
  }
  drawGridAndScale(painter, frame, pointsPerMetre);
  document.restore();
  traceFrame().lineWidth(0.75).stroke(COLORS.rule);

  drawNorthArrow(painter, frame);
  yield* drawMarkers(painter, markers);
  return markers;
}

/** Draws a plan of the photos' positions and directions, with its legend, in `box`. */
export function* drawOverview(
  painter: Painter,
  entries: readonly Entry[],
  box: Box,
): Task<void> {
  const frame = { ...box, height: box.height - LEGEND_HEIGHT };
  const markers = yield* drawPlan(painter, entries, frame);
  drawLegend(painter, markers, { x: box.x, y: frame.y + frame.height + 10 });
}
