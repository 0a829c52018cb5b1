import { BOTTOM_CLEARANCE, targets } from '../../components/theme';
import type { DeviceProfile } from '../preview/devices';
import type { Box, ControlItem, PageMeasurements, TextItem } from './measurePage';

/** In pixels. It absorbs rounding, and the empty space above and below the glyphs of a line. */
const TOLERANCE = 3;

export interface Expectations {
  device: DeviceProfile;
  isParentScreen: boolean;
  isRtl: boolean;
  /** The labels of the controls that belong at the start of the header. */
  startControlLabels: readonly string[];
  /** For a state in which a banner covers the screen on purpose. */
  allowsOverlap: boolean;
}

export function findFaults(page: PageMeasurements, expectations: Expectations): string[] {
  return [
    ...page.texts.flatMap((text) => findTextFaults(text, page)),
    ...(expectations.allowsOverlap ? [] : page.texts.flatMap((text) => findOverlaps(text, page))),
    ...page.controls.flatMap((control) => findControlFaults(control, expectations)),
    ...findMirroringFaults(page, expectations),
  ];
}

function findTextFaults(
  { name, lines, clipBox, controlIndex, brokenWords }: TextItem,
  { controls }: PageMeasurements,
): string[] {
  const faults = brokenWords.map((word) => `word "${word}" wraps in its middle`);
  if (!lines.every((line) => containsBox(clipBox, line))) faults.push(`text "${name}" is clipped`);
  if (controlIndex >= 0 && !lines.every((line) => containsBox(controls[controlIndex].box, line)))
    faults.push(`text "${name}" overflows its control`);
  return faults;
}

function findOverlaps(text: TextItem, { texts, controls }: PageMeasurements): string[] {
  const laterTexts = texts.slice(texts.indexOf(text) + 1);
  // A control that fills the screen, as Stop does, is not drawn.
  const otherControls = controls.filter(
    ({ box }, index) => index !== text.controlIndex && !containsBox(box, text.clipBox),
  );
  return [...laterTexts, ...otherControls.map((control) => ({ ...control, lines: [control.box] }))]
    .filter(({ scrollerIndex }) => scrollerIndex === text.scrollerIndex)
    .filter(({ lines }) => lines.some((box) => text.lines.some((line) => intersectsBox(box, line))))
    .map(({ name }) => `text "${text.name}" overlaps "${name}"`);
}

function findControlFaults(
  { name, box, testId, scrollerIndex }: ControlItem,
  { device, isParentScreen }: Expectations,
): string[] {
  const faults: string[] = [];
  const minSize = isParentScreen ? targets.parent : targets.child;
  const [width, height] = [box.right - box.left, box.bottom - box.top].map(Math.round);
  // Fourteen bars cannot each be a full target wide on a phone.
  const minWidth = testId === 'chart-bar' ? 0 : minSize;
  if (width < minWidth || height < minSize)
    faults.push(`control "${name}" is ${width}x${height}, expected at least ${minSize}`);

  const { top = 0, bottom = 0, left = 0, right = 0 } = device.insets;
  const safeBox = { left, top, right: device.width - right, bottom: device.height - bottom - BOTTOM_CLEARANCE };
  const fillsScreen = width === device.width && height === device.height;
  if (scrollerIndex < 0 && !fillsScreen && !containsBox(safeBox, box))
    faults.push(`control "${name}" is outside the safe area`);
  return faults;
}

function findMirroringFaults(
  { controls: [control] }: PageMeasurements,
  { device, isRtl, startControlLabels }: Expectations,
): string[] {
  if (!control || !startControlLabels.includes(control.name) || control.box.top > device.height / 4) return [];
  const isOnRight = control.box.left + control.box.right > device.width;
  return isOnRight === isRtl ? [] : [`control "${control.name}" is on the wrong side`];
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left - TOLERANCE &&
    inner.right <= outer.right + TOLERANCE &&
    inner.top >= outer.top - TOLERANCE &&
    inner.bottom <= outer.bottom + TOLERANCE
  );
}

function intersectsBox(a: Box, b: Box): boolean {
  return (
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > TOLERANCE
  );
}
