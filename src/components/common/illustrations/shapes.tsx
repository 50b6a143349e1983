import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';
import {ARTWORK, getStitchRowPath} from '@styles/artwork';

interface ShapeProps {
  transform: string;
}

export function YarnBall({transform}: ShapeProps): ReactElement {
  const {palette} = useTheme();
  return (
    <G
      transform={transform}
      stroke={palette[700]}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle r={ARTWORK.ballRadius} fill={palette[400]} />
      <Path d={ARTWORK.ballBandPath} fill={palette[300]} />
      <Path d={ARTWORK.ballStrandsPath} fill="none" />
    </G>
  );
}

export function Needle({transform}: ShapeProps): ReactElement {
  return (
    <G
      transform={transform}
      fill={ARTWORK.woodFill}
      stroke={ARTWORK.woodStroke}
      strokeWidth={2.5}
      strokeLinejoin="round">
      <Path d={ARTWORK.needlePath} />
      <Path d={ARTWORK.needleKnobPath} />
    </G>
  );
}

export function Hook({transform}: ShapeProps): ReactElement {
  return (
    <Path
      transform={transform}
      d={ARTWORK.hookPath}
      fill={ARTWORK.woodFill}
      stroke={ARTWORK.woodStroke}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  );
}

/** An outlined length of yarn along `path`. */
export function Strand({path}: {path: string}): ReactElement {
  const {palette} = useTheme();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={palette[700]} strokeWidth={7} />
      <Path d={path} stroke={palette[400]} strokeWidth={3} />
    </G>
  );
}

/** Stockinette with a stripe in every third row. */
export function Stitches({
  transform,
  columnCount,
  rowCount,
}: ShapeProps & {columnCount: number; rowCount: number}): ReactElement {
  const {palette} = useTheme();
  const rowPath = getStitchRowPath(columnCount);
  return (
    <G transform={transform} stroke={palette[700]} strokeWidth={2} strokeLinejoin="round">
      {Array.from({length: rowCount}, (_, index) => (
        <Path
          key={index}
          d={rowPath}
          transform={`translate(0 ${index * ARTWORK.rowHeight})`}
          fill={palette[index % 3 === 2 ? 200 : 400]}
        />
      ))}
    </G>
  );
}
