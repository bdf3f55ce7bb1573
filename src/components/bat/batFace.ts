import type { ComponentType } from 'react';
import type { BatJointName, JointTransform } from './batJoints';

export type BatPalette = {
  fur: string;
  body: string;
  muzzle: string;
  innerEar: string;
  cheek: string;
  eye: string;
  nose: string;
  wing: string;
  wingBone: string;
  feet: string;
};

/** What distinguishes one face from the others. All faces share the parts in `BatFigure`. */
export type BatFace = {
  palette: BatPalette;
  /** Drawn over the head, in the coordinates of the upright bat. */
  HeadAccessory: ComponentType<{ palette: BatPalette }>;
  /** A worklet that returns what a poke adds to `joint`, for `progress` from 0 to 1. */
  getPokeTransform: (
    joint: BatJointName,
    progress: number,
  ) => Partial<JointTransform>;
};
