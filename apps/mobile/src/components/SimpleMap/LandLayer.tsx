import { useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import { createGridPath, createLandPath } from './land.utils';
import {
  clampNumber,
  getWorldSize,
  type Size,
  type Viewport,
} from './viewport.utils';

const TILE_SIZE = 1024;

/** From this zoom on there may be no outline in view, and the grid shows that the map moves. */
const MIN_GRID_ZOOM = 6;

interface LandLayerProps {
  viewport: Viewport;
  size: Size;
}

/** Widens the range from `start` to `start + length` to whole tiles inside the world. */
function snapToTiles(
  start: number,
  length: number,
  worldSize: number,
): [number, number] {
  return [
    clampNumber(Math.floor(start / TILE_SIZE) * TILE_SIZE, 0, worldSize),
    clampNumber(
      Math.ceil((start + length) / TILE_SIZE) * TILE_SIZE,
      0,
      worldSize,
    ),
  ];
}

/**
 * The outlines are projected at a whole zoom level and clipped to whole tiles, so most frames of
 * a gesture change only the group's transform.
 */
export function LandLayer({ viewport, size }: LandLayerProps): ReactElement {
  const { colors } = useAppTheme();
  const worldSize = getWorldSize(Math.floor(viewport.zoom));
  const scale = getWorldSize(viewport.zoom) / worldSize;
  const originX = viewport.origin.x * worldSize;
  const originY = viewport.origin.y * worldSize;
  const [left, right] = snapToTiles(originX, size.width / scale, worldSize);
  const [top, bottom] = snapToTiles(originY, size.height / scale, worldSize);
  const offsetX = (left - originX) * scale;
  const offsetY = (top - originY) * scale;

  const landPath = useMemo(
    () => createLandPath(worldSize, { left, top, right, bottom }),
    [worldSize, left, top, right, bottom],
  );

  return (
    <G transform={[scale, 0, 0, scale, offsetX, offsetY]}>
      <Path
        d={landPath}
        fill={colors.mapLand}
        stroke={colors.controlBorder}
        strokeOpacity={0.6}
        strokeWidth={0.8 / scale}
        strokeLinejoin="round"
      />
      {viewport.zoom >= MIN_GRID_ZOOM && (
        <Path
          d={createGridPath(right - left, bottom - top)}
          fill="none"
          stroke={colors.controlBorder}
          strokeOpacity={0.2}
          strokeWidth={1 / scale}
        />
      )}
    </G>
  );
}
