import { useRef } from 'react';

import { panCamera, zoomCamera } from './projection';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 300;

/** Returns DOM handlers for the map's canvas: drag pans, and wheel or double click zooms. */
export function useMapGestures({ camera, onMove, onPress }) {
  const dragRef = useRef(null);

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = { x: event.clientX, y: event.clientY, camera, hasMoved: false };
    },
    onPointerMove(event) {
      const drag = dragRef.current;
      if (!drag) return;
      const deltaX = event.clientX - drag.x;
      const deltaY = event.clientY - drag.y;
      drag.hasMoved ||= Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD_PX;
      if (drag.hasMoved) onMove(panCamera(drag.camera, deltaX, deltaY));
    },
    onPointerUp({ nativeEvent }) {
      if (dragRef.current?.hasMoved === false) {
        onPress({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });
      }
      dragRef.current = null;
    },
    onWheel: (event) => onMove(zoomCamera(camera, 2 ** (-event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL))),
    onDoubleClick: () => onMove(zoomCamera(camera, 2)),
  };
}
