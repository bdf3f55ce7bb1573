import {
  IDENTITY_TRANSFORM,
  JOINT_PIVOTS,
} from '../../../src/components/bat/batJoints';
import { BAT_FACES } from '../../../src/components/bat/faces';
import { FACE_IDS } from '../../../src/domain/settings/faceIds';

const JOINTS = Object.keys(JOINT_PIVOTS);

/** Returns the joints that the poke of `faceId` visibly changes at `progress`. */
function getChangedJoints(faceId, progress) {
  return JOINTS.filter(joint => {
    const transform = {
      ...IDENTITY_TRANSFORM,
      ...BAT_FACES[faceId].getPokeTransform(joint, progress),
    };
    return (
      transform.opacity > 0 &&
      Object.entries(IDENTITY_TRANSFORM).some(
        ([name, value]) => Math.abs(transform[name] - value) > 0.001,
      )
    );
  });
}

test.each(FACE_IDS)('the poke of %s starts and ends at rest', faceId => {
  expect(
    [0, 1].flatMap(progress => getChangedJoints(faceId, progress)),
  ).toEqual([]);
});

test.each([
  ['classic', 'leftWing'],
  ['cub', 'figure'],
  ['plush', 'pendulum'],
  ['luna', 'outerParticles'],
  ['count', 'leftCape'],
  ['zar', 'accessory'],
])('the poke of %s moves its %s', (faceId, joint) => {
  expect(getChangedJoints(faceId, 0.4)).toContain(joint);
});
