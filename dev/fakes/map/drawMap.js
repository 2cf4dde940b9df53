import { getRegionAround } from '../../../src/utils/mapRegion';
import labels from './labels.json';
import land from './land.json';
import { project } from './projection';

const MIN_DISTRICT_LABEL_SCALE = 450;
const LABEL_SPACING = { x: 96, y: 34 };

function drawLand(context, toPoint, colors) {
  context.fillStyle = colors.land;
  context.strokeStyle = colors.coast;
  context.lineJoin = 'round';
  for (const ring of [...land.neighbors, ...land.turkey]) {
    context.beginPath();
    for (const [lng, lat] of ring) {
      const { x, y } = toPoint({ lat, lng });
      context.lineTo(x, y);
    }
    context.closePath();
    context.fill();
    context.stroke();
  }
}

function drawCircle(context, center, radiusPx, colors) {
  context.beginPath();
  context.arc(center.x, center.y, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = colors.circleFill;
  context.fill();
  context.strokeStyle = colors.circleStroke;
  context.setLineDash([5, 4]);
  context.stroke();
}

function isOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < LABEL_SPACING.x && Math.abs(first.y - second.y) < LABEL_SPACING.y
  );
}

function drawLabels(context, toPoint, size, entries, colors) {
  context.font = '10px Inter_600SemiBold, sans-serif';
  context.letterSpacing = '0.8px';
  context.textAlign = 'center';
  context.fillStyle = colors.label;
  const drawnPoints = [];
  for (const [name, lng, lat] of entries) {
    const point = toPoint({ lat, lng });
    const isVisible = point.x > 0 && point.x < size.width && point.y > 0 && point.y < size.height;
    if (isVisible && !drawnPoints.some((drawnPoint) => isOverlapping(point, drawnPoint))) {
      // The offset keeps the name clear of a marker at the district's center.
      context.fillText(name.toLocaleUpperCase('tr'), point.x, point.y + 28);
      drawnPoints.push(point);
    }
  }
}

export function drawMap(canvas, { camera, size, circle, colors }) {
  canvas.width = size.width * devicePixelRatio;
  canvas.height = size.height * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  const toPoint = (position) => project(camera, size, position);

  drawLand(context, toPoint, colors);
  if (circle) {
    const radiusPx = (getRegionAround(circle, circle.radiusKm).latDelta / 2) * camera.scale;
    drawCircle(context, toPoint(circle), radiusPx, colors);
  }
  const entries = camera.scale < MIN_DISTRICT_LABEL_SCALE ? labels.provinces : labels.districts;
  drawLabels(context, toPoint, size, entries, colors);
}
