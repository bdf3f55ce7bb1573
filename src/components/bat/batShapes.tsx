import type { PropsWithChildren } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { BatFace, EyeProps } from './batFace';
import { BAT_WIDTH } from './batJoints';

type ShapeProps = { face: BatFace };

const HIGHLIGHT_COLOR = '#ffffff';
const TONGUE_COLOR = '#f2758f';
export const SCENERY_COLOR = '#9ca3af';
export const POINTED_EAR = {
  outer: 'M108 104C88 82 84 46 92 20C94 15 98 15 102 18C126 34 144 54 150 74Z',
  inner: 'M113 90C101 76 97 54 101 34C118 46 131 60 137 76Z',
};
const SHORT_FANGS = 'M149.5 140.5l3 6.5l3-6.5zM164.5 140.5l3 6.5l3-6.5z';

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** Turns a shape of the bat's left side into its counterpart on the right. */
export function Mirrored({ children }: PropsWithChildren) {
  return <G transform={`translate(${BAT_WIDTH} 0) scale(-1 1)`}>{children}</G>;
}

function BothSides({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <Mirrored>{children}</Mirrored>
    </>
  );
}

export function Perch() {
  return (
    <Path
      d="M96 12H224"
      {...ROUND_LINE}
      stroke={SCENERY_COLOR}
      strokeOpacity={0.55}
      strokeWidth={5}
    />
  );
}

export function LetterZ({
  x,
  y,
  size,
}: {
  x: number;
  y: number;
  size: number;
}) {
  return (
    <Path
      d={`M${x - size / 2} ${y - size / 2}h${size}l${-size} ${size}h${size}`}
      {...ROUND_LINE}
      stroke={SCENERY_COLOR}
      strokeWidth={size / 4}
    />
  );
}

export function SpreadWing({ face: { palette, wingPattern } }: ShapeProps) {
  return (
    <>
      <Path
        d="M134 168C112 166 84 146 66 112C38 120 12 148 4 186C18 176 32 178 40 198C54 184 72 188 80 210C94 196 116 200 130 214Z"
        fill={palette.wing}
        stroke={palette.wing}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M66 113Q46 150 40 196M66 113Q68 166 80 208"
        {...ROUND_LINE}
        stroke={palette.wingBone}
        strokeWidth={2.6}
        opacity={0.75}
      />
      <Path
        d="M134 170C112 166 84 146 66 112C38 120 12 148 4 186M66 112l-2-9"
        {...ROUND_LINE}
        stroke={palette.wingBone}
        strokeWidth={6}
      />
      {wingPattern}
    </>
  );
}

export function FoldedWing({
  face: { palette, foldedWingPattern },
  fill,
}: ShapeProps & { fill: string }) {
  return (
    <>
      <Path
        d="M112 146C100 186 122 234 152 250C164 254 176 246 184 234C172 230 168 222 172 210C158 208 152 198 155 186C136 182 122 166 112 146Z"
        fill={fill}
      />
      <Path
        d="M113 152Q128 200 170 211M113 152Q120 222 180 236"
        {...ROUND_LINE}
        stroke={palette.wingBone}
        strokeWidth={2.4}
        opacity={0.7}
      />
      {foldedWingPattern}
    </>
  );
}

export function UprightBody({ face: { palette } }: ShapeProps) {
  return (
    <>
      <BothSides>
        <Path
          d="M148 222v12m0 0l-5 5m5-5v7m0-7l5 5"
          {...ROUND_LINE}
          stroke={palette.feet}
          strokeWidth={4}
        />
      </BothSides>
      <Ellipse cx={160} cy={186} rx={36} ry={41} fill={palette.body} />
      <Ellipse
        cx={160}
        cy={194}
        rx={22}
        ry={26}
        fill={palette.belly ?? palette.muzzle}
      />
    </>
  );
}

export function HangingBody({ face: { palette } }: ShapeProps) {
  return (
    <>
      <BothSides>
        <Path
          d="M151 244v22q0 7 -6 6"
          {...ROUND_LINE}
          stroke={palette.feet}
          strokeWidth={5.5}
        />
      </BothSides>
      <Path
        d="M114 146C104 190 128 252 160 252S216 190 206 146Z"
        fill={palette.body}
      />
      <Ellipse
        cx={160}
        cy={186}
        rx={24}
        ry={34}
        fill={palette.belly ?? palette.muzzle}
      />
    </>
  );
}

export function Ear({
  face: { palette, ear = POINTED_EAR, earPattern },
}: ShapeProps) {
  return (
    <>
      <Path
        d={ear.outer}
        fill={palette.fur}
        stroke={palette.outline}
        strokeWidth={2.5}
      />
      <Path d={ear.inner} fill={palette.innerEar} />
      {earPattern}
    </>
  );
}

export function Head({ face: { palette } }: ShapeProps) {
  return (
    <>
      <Path
        d="M160 66c34 0 56 19 59 46l8 9l-8 3l5 10l-10 1c-8 20-28 29-54 29s-46-9-54-29l-10-1l5-10l-8-3l8-9c3-27 25-46 59-46z"
        fill={palette.fur}
        stroke={palette.outline ?? palette.fur}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Ellipse cx={160} cy={140} rx={27} ry={20} fill={palette.muzzle} />
      <BothSides>
        <Ellipse
          cx={119}
          cy={136}
          rx={9.5}
          ry={6}
          fill={palette.cheek}
          opacity={0.7}
        />
      </BothSides>
      <Path
        d="M153.5 127q6.5-3.5 13 0q-1 6.5-6.5 7.5q-5.5-1-6.5-7.5z"
        fill={palette.nose}
      />
    </>
  );
}

export function RoundEye({
  palette,
  centerX,
  scale = 1,
}: EyeProps & { scale?: number }) {
  return (
    <>
      <Ellipse
        cx={centerX}
        cy={116}
        rx={11 * scale}
        ry={12.5 * scale}
        fill={palette.eye}
      />
      <Circle
        cx={centerX + 3.6}
        cy={110.5}
        r={4.3 * scale}
        fill={HIGHLIGHT_COLOR}
      />
      <Circle
        cx={centerX - 4}
        cy={121}
        r={1.9 * scale}
        fill={HIGHLIGHT_COLOR}
        opacity={0.8}
      />
    </>
  );
}

export function ClosedEye({ palette, centerX }: EyeProps) {
  return (
    <Path
      d={`M${centerX - 10} 115q10 11 20 0`}
      {...ROUND_LINE}
      stroke={palette.eye}
      strokeWidth={3.6}
    />
  );
}

function Fangs({ path = SHORT_FANGS }: { path?: string }) {
  return (
    <Path
      d={path}
      fill={HIGHLIGHT_COLOR}
      stroke={HIGHLIGHT_COLOR}
      strokeLinejoin="round"
    />
  );
}

export function ClosedMouth({ face: { palette, fangsPath } }: ShapeProps) {
  return (
    <>
      <Fangs path={fangsPath} />
      <Path
        d="M147 138q6.5 6 13 0q6.5 6 13 0"
        {...ROUND_LINE}
        stroke={palette.eye}
        strokeWidth={2.6}
      />
    </>
  );
}

export function YawningMouth({ face: { palette } }: ShapeProps) {
  return (
    <>
      <Ellipse cx={160} cy={146} rx={6.5} ry={8} fill={palette.eye} />
      <Ellipse cx={160} cy={150} rx={4} ry={3} fill={TONGUE_COLOR} />
    </>
  );
}

export function SmilingMouth({ face: { palette, fangsPath } }: ShapeProps) {
  return (
    <>
      <Path
        d="M146 139q14 3 28 0c0 11-6 16-14 16s-14-5-14-16z"
        fill={palette.eye}
      />
      <Path d="M152 152q8-7 16 0q-8 6-16 0z" fill={TONGUE_COLOR} />
      <Fangs path={fangsPath} />
    </>
  );
}
