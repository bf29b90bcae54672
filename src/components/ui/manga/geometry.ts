import type { Size } from '../canvas';

type Point = [x: number, y: number];

/**
 * How far each edge leans, in points. A positive `top` or `bottom` rises toward the end edge; a
 * positive `start` or `end` leans like a slash. Neighbors with equal values get a parallel gutter.
 */
export interface Slant {
  top?: number;
  bottom?: number;
  start?: number;
  end?: number;
}

function createPolygonPath(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function createPanelPath({ width, height }: Size, slant: Slant, inset: number): string {
  const { top = 0, bottom = 0, start = 0, end = 0 } = slant;
  const getOffset = (lean: number) => inset + Math.max(0, lean);
  return createPolygonPath([
    [getOffset(start), getOffset(top)],
    [width - getOffset(-end), getOffset(-top)],
    [width - getOffset(end), height - getOffset(bottom)],
    [getOffset(-start), height - getOffset(-bottom)],
  ]);
}

/** An irregular but repeatable value in [0, 1), so that a drawing is the same on every render. */
function getNoise(index: number): number {
  return Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1;
}

/** Wedges that point from beyond the edges to the center. */
export function createFocusLinesPath({ width, height }: Size): string {
  const lineCount = 96;
  const getPoint = (angle: number, scale: number): Point => [
    (width / 2) * (1 + Math.cos(angle) * scale),
    (height / 2) * (1 + Math.sin(angle) * scale),
  ];
  return Array.from({ length: lineCount }, (_, index) => {
    const angle = ((index + getNoise(index) * 0.8) / lineCount) * 2 * Math.PI;
    const spread = 0.003 + getNoise(index + 100) * 0.011;
    const tip = getPoint(angle, 0.5 + getNoise(index + 200) * 0.35);
    return createPolygonPath([tip, getPoint(angle - spread, 1.5), getPoint(angle + spread, 1.5)]);
  }).join('');
}

/** Horizontal wedges that trail from the start edge. */
export function createSpeedLinesPath({ width, height }: Size): string {
  const pitch = 4;
  return Array.from({ length: Math.ceil(height / pitch) }, (_, index) => {
    const y = (index + getNoise(index)) * pitch;
    const halfWidth = 0.3 + getNoise(index + 100) * 0.7;
    const tipX = width * (0.3 + getNoise(index + 200) * 0.65);
    return createPolygonPath([
      [0, y - halfWidth],
      [tipX, y],
      [0, y + halfWidth],
    ]);
  }).join('');
}

/** A point on a superellipse, which is rounder than a box but leaves room for text at its corners. */
function getBubblePoint({ width, height }: Size, angle: number, inset: number): Point {
  const flatten = (value: number) => Math.sign(value) * Math.abs(value) ** 0.6;
  return [
    width / 2 + (width / 2 - inset) * flatten(Math.cos(angle)),
    height / 2 + (height / 2 - inset) * flatten(Math.sin(angle)),
  ];
}

/** A bubble whose tail takes the first `tailLength` points of the width. */
export function createBubblePath({ width, height }: Size, tailLength: number): string {
  const pointCount = 96;
  const body = { width: width - tailLength, height };
  const outline = Array.from({ length: pointCount }, (_, index): Point => {
    const [x, y] = getBubblePoint(body, Math.PI + (index / pointCount) * 2 * Math.PI, 1.5);
    return [x + tailLength, y];
  });
  if (tailLength === 0) return createPolygonPath(outline);
  const isUnderTail = ([x, y]: Point) => x < width / 2 && Math.abs(y - height / 2) < 4;
  return createPolygonPath([
    [1.5, height / 2 + 8],
    ...outline.filter((point) => !isUnderTail(point)),
  ]);
}

export function createBurstPath(size: Size): string {
  const pointCount = 2 * Math.max(10, Math.round((size.width + size.height) / 12));
  const depth = Math.min(12, size.height / 5);
  const center: Point = [size.width / 2, size.height / 2];
  return createPolygonPath(
    Array.from({ length: pointCount }, (_, index): Point => {
      const angle = (index / pointCount) * 2 * Math.PI;
      const inset = index % 2 === 0 ? 2 + getNoise(index) * depth * 0.3 : depth + 2;
      return [
        center[0] + (center[0] - inset) * Math.cos(angle),
        center[1] + (center[1] - inset) * Math.sin(angle),
      ];
    }),
  );
}
