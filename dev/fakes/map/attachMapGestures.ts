import { normalizeBearing, toDegrees } from '@/aviation/angles';
import { clamp } from '@/aviation/math';
import { anchorCamera, toPosition } from '@/aviation/mercator';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/constants/map';
import type { MapRendererProps } from '@/services/map/MapRenderer';
import type { MapCamera, MapViewport, ScreenPoint } from '@/types/mapScene';

const DRAG_THRESHOLD_PT = 6;
const LONG_PRESS_MS = 500;
const WHEEL_END_MS = 150;
const ZOOM_PER_WHEEL_PIXEL = 1 / 300;
const ROTATION_DEG_PER_WHEEL_PIXEL = 1 / 8;

export type GestureTarget = Omit<MapRendererProps, 'scene'> & {
  viewport: MapViewport;
  drawCamera(camera: MapCamera): void;
};

type CameraStep = { from: ScreenPoint; to: ScreenPoint; zoomChange?: number; turnDeg?: number };

function getPinchStep(from: ScreenPoint, to: ScreenPoint, pivot: ScreenPoint): CameraStep {
  const getLength = ({ x, y }: ScreenPoint): number => Math.hypot(x - pivot.x, y - pivot.y) || 1;
  const getAngle = ({ x, y }: ScreenPoint): number => Math.atan2(y - pivot.y, x - pivot.x);
  return {
    from: pivot,
    to: pivot,
    zoomChange: Math.log2(getLength(to) / getLength(from)),
    turnDeg: toDegrees(getAngle(from) - getAngle(to)),
  };
}

/**
 * Drag pans, the wheel zooms, Shift with the wheel rotates, and two fingers zoom and rotate.
 * Returns a function that removes the listeners.
 */
export function attachMapGestures(
  element: HTMLElement,
  getTarget: () => GestureTarget
): () => void {
  const pointers = new Map<number, ScreenPoint>();
  let gestureCamera: MapCamera | null = null;
  let isPressPending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getEventPoint({ clientX, clientY }: MouseEvent): ScreenPoint {
    const { left, top } = element.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function cancelPress(): void {
    isPressPending = false;
    clearTimeout(timer);
  }

  function moveCamera({ from, to, zoomChange = 0, turnDeg = 0 }: CameraStep): void {
    const { viewport, drawCamera, onGestureStart } = getTarget();
    cancelPress();
    if (!gestureCamera) onGestureStart?.();
    const previous = gestureCamera ?? viewport.camera;
    const camera = {
      ...previous,
      zoom: clamp(previous.zoom + zoomChange, MIN_MAP_ZOOM, MAX_MAP_ZOOM),
      headingTrueDeg: normalizeBearing(previous.headingTrueDeg + turnDeg),
    };
    const position = toPosition(from, { ...viewport, camera: previous });
    gestureCamera = anchorCamera(position, to, { ...viewport, camera });
    drawCamera(gestureCamera);
  }

  function endGesture(): void {
    if (gestureCamera) getTarget().onCameraChange?.(gestureCamera);
    gestureCamera = null;
  }

  function handlePointerDown(event: PointerEvent): void {
    const point = getEventPoint(event);
    element.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, point);
    cancelPress();
    if (pointers.size > 1) return;
    isPressPending = true;
    timer = setTimeout(() => {
      isPressPending = false;
      const { onLongPress, viewport } = getTarget();
      onLongPress?.(toPosition(point, viewport));
    }, LONG_PRESS_MS);
  }

  function handlePointerMove(event: PointerEvent): void {
    const from = pointers.get(event.pointerId);
    if (!from) return;
    const to = getEventPoint(event);
    if (!gestureCamera && Math.hypot(to.x - from.x, to.y - from.y) < DRAG_THRESHOLD_PT) return;
    pointers.set(event.pointerId, to);
    const pivot = [...pointers.values()].find((point) => point !== to);
    moveCamera(pivot ? getPinchStep(from, to, pivot) : { from, to });
  }

  function handlePointerEnd(event: PointerEvent): void {
    const { onPress, viewport } = getTarget();
    if (isPressPending && event.type === 'pointerup') {
      onPress?.(toPosition(getEventPoint(event), viewport));
    }
    cancelPress();
    pointers.delete(event.pointerId);
    if (pointers.size === 0) endGesture();
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const point = getEventPoint(event);
    const change = event.shiftKey
      ? { turnDeg: (event.deltaX + event.deltaY) * ROTATION_DEG_PER_WHEEL_PIXEL }
      : { zoomChange: -event.deltaY * ZOOM_PER_WHEEL_PIXEL };
    moveCamera({ from: point, to: point, ...change });
    timer = setTimeout(endGesture, WHEEL_END_MS);
  }

  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };
  element.style.touchAction = 'none';
  element.addEventListener('pointerdown', handlePointerDown, options);
  element.addEventListener('pointermove', handlePointerMove, options);
  element.addEventListener('pointerup', handlePointerEnd, options);
  element.addEventListener('pointercancel', handlePointerEnd, options);
  element.addEventListener('wheel', handleWheel, options);
  return () => {
    cancelPress();
    controller.abort();
  };
}
