export type Pendulum = { angle: number; velocity: number };

const STIFFNESS = 26;
const DAMPING = 2.2;
const MAX_ANGLE = 32;
const MAX_REST_ANGLE = 24;
/** A longer step, after a dropped frame, would make the integration unstable. */
const MAX_STEP_SECONDS = 1 / 30;

function clampAngle(angle: number, limit: number): number {
  'worklet';
  return Math.min(limit, Math.max(-limit, angle));
}

/** Advances a damped pendulum, in degrees, towards the plumb line of a device rolled by `rollRadians`. */
export function stepPendulum(
  { angle, velocity }: Pendulum,
  rollRadians: number,
  stepSeconds: number,
): Pendulum {
  'worklet';
  const seconds = Math.min(stepSeconds, MAX_STEP_SECONDS);
  const restAngle = clampAngle((-rollRadians * 180) / Math.PI, MAX_REST_ANGLE);
  const nextVelocity =
    velocity + (STIFFNESS * (restAngle - angle) - DAMPING * velocity) * seconds;
  const nextAngle = angle + nextVelocity * seconds;
  return {
    angle: clampAngle(nextAngle, MAX_ANGLE),
    velocity: Math.abs(nextAngle) > MAX_ANGLE ? 0 : nextVelocity,
  };
}
