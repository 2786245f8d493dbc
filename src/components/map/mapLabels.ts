import type { Point, Town } from './tileGrid';

export const PIN_SIZE = { width: 32, height: 42 };
const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 5;
/** Keeps labels clear of the data credit. */
const BOTTOM_MARGIN = 20;
const MAX_LABEL_COUNT = 9;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre, relative to the pin's tip. */
type Box = Point & Size;

interface MapLabel extends Box {
  name: string;
}

const PIN_BOX: Box = { x: 0, y: -PIN_SIZE.height / 2, ...PIN_SIZE };
const BELOW_PIN_Y = 17;

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + LABEL_GAP
  );
}

function isInView({ x, y, width, height }: Box, view: Size): boolean {
  return (
    Math.abs(x) + width / 2 <= view.width / 2 &&
    y - height / 2 >= -view.height / 2 &&
    y + height / 2 <= view.height / 2 - BOTTOM_MARGIN
  );
}

/** Chooses the labels that fit, larger towns first. One that the pin would hide moves below it. */
export function layOutLabels(towns: Town[], center: Point, view: Size): MapLabel[] {
  const labels: MapLabel[] = [];
  for (const [x, y, , name] of towns) {
    if (name === undefined) continue;
    const width = name.length * CHARACTER_WIDTH + LABEL_GAP;
    const label = { name, x: x - center.x, y: y - center.y, width, height: LABEL_HEIGHT };
    if (isOverlapping(label, PIN_BOX)) {
      if (label.y < PIN_BOX.y) continue;
      label.y = BELOW_PIN_Y;
    }
    if (isInView(label, view) && !labels.some((other) => isOverlapping(label, other)))
      labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}
