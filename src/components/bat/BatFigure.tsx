import type { ComponentType, ReactNode } from 'react';
import type { BatFace } from './batFace';
import { BAT_WIDTH, JOINT_PIVOTS, type BatJointName } from './batJoints';
import {
  ClosedEye,
  ClosedMouth,
  Ear,
  FoldedWing,
  HangingBody,
  Head,
  LetterZ,
  Mirrored,
  Perch,
  RoundEye,
  SmilingMouth,
  SpreadWing,
  UprightBody,
  YawningMouth,
} from './batShapes';

/** The rectangle that contains a part's shapes. It keeps each animated layer small. */
export type Bounds = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

export type BatPartProps = {
  joint: BatJointName;
  /** SVG elements inside `bounds`, drawn below `children`. */
  shapes?: ReactNode;
  bounds?: Bounds;
  /** The parts that move with this one. */
  children?: ReactNode;
};

const WING_BOUNDS: Bounds = [0, 98, 140, 120];
const FOLDED_WING_BOUNDS: Bounds = [104, 142, 84, 114];
const CAPE_BOUNDS: Bounds = [86, 128, 72, 52];
const EAR_BOUNDS: Bounds = [72, 2, 82, 108];
const EYE_BOUNDS: Bounds = [114, 98, 40, 36];
const MOUTH_BOUNDS: Bounds = [140, 132, 40, 28];
const HEAD_BOUNDS: Bounds = [88, 60, 144, 108];
const Z_SIZES = { smallZ: 8, mediumZ: 10.5, largeZ: 13.5 };

function mirrorBounds([x, y, width, height]: Bounds): Bounds {
  return [BAT_WIDTH - x - width, y, width, height];
}

type BatFigureProps = { face: BatFace; Part: ComponentType<BatPartProps> };

/** The one tree of parts behind every face and pose. `Part` decides how a joint is drawn: still or animated. */
export function BatFigure({ face, Part }: BatFigureProps) {
  const { palette, cape, neckwear, OpenEye = RoundEye } = face;
  return (
    <>
      <Part joint="perch" bounds={[90, 6, 140, 12]} shapes={<Perch />} />
      {(['smallZ', 'mediumZ', 'largeZ'] as const).map(joint => {
        const [x, y] = JOINT_PIVOTS[joint];
        return (
          <Part
            key={joint}
            joint={joint}
            bounds={[x - 10, y - 10, 20, 20]}
            shapes={<LetterZ x={x} y={y} size={Z_SIZES[joint]} />}
          />
        );
      })}
      <Part joint="pendulum">
        <Part joint="figure">
          <Part
            joint="leftWing"
            bounds={WING_BOUNDS}
            shapes={<SpreadWing face={face} />}
          />
          <Part
            joint="rightWing"
            bounds={mirrorBounds(WING_BOUNDS)}
            shapes={
              <Mirrored>
                <SpreadWing face={face} />
              </Mirrored>
            }
          />
          {cape && (
            <>
              <Part joint="leftCape" bounds={CAPE_BOUNDS} shapes={cape} />
              <Part
                joint="rightCape"
                bounds={mirrorBounds(CAPE_BOUNDS)}
                shapes={<Mirrored>{cape}</Mirrored>}
              />
            </>
          )}
          <Part
            joint="uprightBody"
            bounds={[120, 142, 80, 104]}
            shapes={<UprightBody face={face} />}
          />
          <Part
            joint="hangingBody"
            bounds={[106, 142, 108, 136]}
            shapes={<HangingBody face={face} />}
          >
            <Part
              joint="leftFoldedWing"
              bounds={FOLDED_WING_BOUNDS}
              shapes={<FoldedWing face={face} fill={palette.wingBone} />}
            />
            <Part
              joint="rightFoldedWing"
              bounds={mirrorBounds(FOLDED_WING_BOUNDS)}
              shapes={
                <Mirrored>
                  <FoldedWing face={face} fill={palette.wing} />
                </Mirrored>
              }
            />
          </Part>
          {neckwear && (
            <Part
              joint="neckwear"
              bounds={[114, 150, 92, 34]}
              shapes={neckwear}
            />
          )}
          <Part joint="head">
            <Part
              joint="leftEar"
              bounds={EAR_BOUNDS}
              shapes={<Ear face={face} />}
            />
            <Part
              joint="rightEar"
              bounds={mirrorBounds(EAR_BOUNDS)}
              shapes={
                <Mirrored>
                  <Ear face={face} />
                </Mirrored>
              }
            />
            <Part
              joint="face"
              bounds={HEAD_BOUNDS}
              shapes={<Head face={face} />}
            />
            <Part
              joint="leftClosedEye"
              bounds={EYE_BOUNDS}
              shapes={<ClosedEye palette={palette} centerX={134} />}
            />
            <Part
              joint="rightClosedEye"
              bounds={mirrorBounds(EYE_BOUNDS)}
              shapes={<ClosedEye palette={palette} centerX={186} />}
            />
            <Part
              joint="leftOpenEye"
              bounds={EYE_BOUNDS}
              shapes={<OpenEye palette={palette} centerX={134} />}
            />
            <Part
              joint="rightOpenEye"
              bounds={mirrorBounds(EYE_BOUNDS)}
              shapes={<OpenEye palette={palette} centerX={186} />}
            />
            <Part
              joint="closedMouth"
              bounds={MOUTH_BOUNDS}
              shapes={<ClosedMouth face={face} />}
            />
            <Part
              joint="yawningMouth"
              bounds={MOUTH_BOUNDS}
              shapes={<YawningMouth face={face} />}
            />
            <Part
              joint="smilingMouth"
              bounds={MOUTH_BOUNDS}
              shapes={<SmilingMouth face={face} />}
            />
            <Part
              joint="accessory"
              bounds={[96, 24, 128, 136]}
              shapes={face.headAccessory}
            />
          </Part>
        </Part>
      </Part>
    </>
  );
}
