import type { ComponentType, ReactElement } from 'react';
import type { BatJointName, JointTransform } from './batJoints';

export type BatPalette = {
  fur: string;
  /** Edges the head and ears, for fur too pale to stand out from a light background. */
  outline?: string;
  body: string;
  muzzle: string;
  /** Defaults to `muzzle`. */
  belly?: string;
  innerEar: string;
  cheek: string;
  eye: string;
  nose: string;
  wing: string;
  wingBone: string;
  feet: string;
};

export type EyeProps = { palette: BatPalette; centerX: number };

/**
 * What distinguishes one face from the others. All faces share the parts in `BatFigure`.
 * Shapes use the coordinates of the upright bat; those of paired parts describe the left one.
 */
export type BatFace = {
  palette: BatPalette;
  headAccessory: ReactElement;
  /** SVG path data. */
  ear?: { outer: string; inner: string };
  fangsPath?: string;
  OpenEye?: ComponentType<EyeProps>;
  earPattern?: ReactElement;
  wingPattern?: ReactElement;
  foldedWingPattern?: ReactElement;
  cape?: ReactElement;
  neckwear?: ReactElement;
  /** Layers that only the animated bat has. `getPokeTransform` hides them between pokes. */
  particles?: { joint: BatJointName; shapes: ReactElement }[];
  /** A worklet that returns what a poke adds to `joint`, for `progress` from 0 to 1. */
  getPokeTransform: (
    joint: BatJointName,
    progress: number,
  ) => Partial<JointTransform>;
};
