import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Circle, G, Rect, Svg} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';
import {Hook, Needle, Stitches, Strand, YarnBall} from './shapes';

const DRAWINGS = {
  yarn: (
    <>
      <Strand path="M104 130C118 162 160 162 160 140C160 124 136 126 142 146C146 160 166 166 182 158" />
      <Needle transform="translate(100 92) rotate(32) scale(0.95)" />
      <Needle transform="translate(92 92) rotate(-24) scale(0.95)" />
      <YarnBall transform="translate(94 106) scale(1.08)" />
    </>
  ),
  needles: (
    <>
      <Strand path="M138 76C170 84 136 124 156 140" />
      <Needle transform="translate(106 66) rotate(70)" />
      <Needle transform="translate(100 74) rotate(-90)" />
      <Stitches transform="translate(56 65)" columnCount={4} rowCount={5} />
      <YarnBall transform="translate(154 152) scale(0.6)" />
    </>
  ),
  hook: (
    <>
      <Hook transform="translate(128 102) rotate(14)" />
      <Strand path="M76 92C70 50 104 44 104 62C104 78 80 70 96 50C106 38 124 44 136 44" />
      <YarnBall transform="translate(72 124) scale(0.9)" />
    </>
  ),
  swatch: (
    <G transform="rotate(-6 100 100)">
      <Strand path="M140 148C146 176 170 172 166 156C163 146 150 154 162 166C168 171 176 171 182 168" />
      <Needle transform="translate(102 54) rotate(-90)" />
      <Stitches transform="translate(50 45)" columnCount={5} rowCount={8} />
    </G>
  ),
  photo: (
    <>
      <PhotoFrame transform="rotate(-12 100 140)" />
      <G transform="rotate(7 100 140)">
        <PhotoFrame />
        <Stitches transform="translate(60 48)" columnCount={4} rowCount={6} />
      </G>
      <YarnBall transform="translate(150 154) scale(0.6)" />
    </>
  ),
  offline: (
    <>
      <Strand path="M76 140C104 150 96 112 110 106M110 106l3 -8M110 106l9 -1" />
      <Strand path="M132 88C146 80 168 84 164 66C160 52 140 62 152 72C162 80 180 66 180 50M132 88l-9 1M132 88l-3 8" />
      <YarnBall transform="translate(60 116) scale(0.88)" />
    </>
  ),
  error: (
    <>
      <Strand path="M72 146C110 160 164 120 150 88C138 62 96 80 110 104" />
      <Strand path="M110 104C122 124 168 104 158 72C150 46 112 50 118 80" />
      <Strand path="M118 80C122 104 146 112 140 86C136 68 92 60 96 84C98 112 150 124 174 142" />
      <YarnBall transform="translate(60 126) scale(0.8)" />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({name, size}: {name: IllustrationName; size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={102} r={86} fill={colors.tint100} />
        {DRAWINGS[name]}
      </Svg>
    </View>
  );
}

function PhotoFrame({transform}: {transform?: string}): ReactElement {
  const {palette} = useTheme();
  return (
    <Rect
      transform={transform}
      x={49}
      y={37}
      width={102}
      height={124}
      rx={8}
      fill={palette[50]}
      stroke={palette[700]}
      strokeWidth={2.5}
    />
  );
}
