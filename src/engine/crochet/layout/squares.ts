import type {Course} from '../graph/types';
import type {Pose} from './pose';
import type {Sheet} from './sheet';

/** The strength of the outline's fourth harmonic above which it has corners. A sharp square's is 0.43. */
const MIN_SQUARENESS = 0.12;
/** The least share of a disc's increases that must lie at four corners for it to start as a square. */
const MIN_CORNER_SHARE = 0.45;
const QUARTER_TURN = Math.PI / 2;

/**
 * Maps a flat disc to a square if it grows at four corners, which relaxation would take too long to do in a blanket.
 * On a circle such a round's shears form a sawtooth whose fourth harmonic has the amplitude growth / 4π.
 */
export function squareDisc(courses: readonly Course[], sheet: Sheet, poses: readonly Pose[]): void {
  if (poses.some(({y}) => y !== 0)) return;
  const {fractions, shears} = sheet;
  const harmonics = courses.map(({nodes}) => {
    const stitches = nodes.filter(({role, posts}) => role === 'body' && posts.length > 0);
    const [sine, cosine] = [Math.sin, Math.cos].map(wave =>
      stitches.reduce(
        (sum, {index}) => sum + (2 * shears[index] * wave(8 * Math.PI * fractions[index])) / stitches.length,
        0,
      ),
    );
    return {amplitude: Math.hypot(sine, cosine), cornerAngle: Math.atan2(-cosine, sine) / 4};
  });
  const growth = sheet.courses[courses.length - 1].length - sheet.courses[1].length;
  const amplitudeSum = harmonics.slice(2).reduce((sum, {amplitude}) => sum + amplitude, 0);
  if (4 * Math.PI * amplitudeSum <= MIN_CORNER_SHARE * growth) return;
  for (const {index, courseIndex, role} of courses.slice(2).flatMap(({nodes}) => nodes)) {
    const sideCount = (2 * Math.PI * fractions[index] - harmonics[courseIndex].cornerAngle) / QUARTER_TURN;
    // The arches of successive corners add up to a lift that the square already accounts for.
    const excessRadius = role === 'body' ? sheet.lifts[index] : 0;
    straightenPose(poses[index], (sideCount - Math.floor(sideCount) - 0.5) * QUARTER_TURN, excessRadius);
  }
}

/** Moves a pose from its circle to the square of the same perimeter. `angle` counts from the middle of its side. */
function straightenPose(pose: Pose, angle: number, excessRadius: number): void {
  const {x, z, tangentX, tangentZ} = pose;
  const radius = Math.hypot(x, z);
  const sine = Math.sin(angle);
  const cosine = Math.cos(angle);
  const outward = (1 - excessRadius / radius) * ((Math.PI / 4) * cosine + angle * sine);
  const backward = (radius - excessRadius) * ((Math.PI / 4) * sine - angle * cosine);
  pose.x = x * outward + tangentX * backward;
  pose.z = z * outward + tangentZ * backward;
  pose.tangentX = tangentX * cosine - (x * sine) / radius;
  pose.tangentZ = tangentZ * cosine - (z * sine) / radius;
}

/** Turns a piece about the y axis so that, if its `outline` is a square, the sides follow x and z. */
export function alignCorners(poses: readonly Pose[], outline: readonly Pose[]): void {
  const centerX = outline.reduce((sum, {x}) => sum + x, 0) / outline.length;
  const centerZ = outline.reduce((sum, {z}) => sum + z, 0) / outline.length;
  let [real, imaginary, total] = [0, 0, 0];
  for (const {x, z} of outline) {
    const weight = Math.hypot(x - centerX, z - centerZ) ** 4;
    const phase = 4 * Math.atan2(z - centerZ, x - centerX);
    real += weight * Math.cos(phase);
    imaginary += weight * Math.sin(phase);
    total += weight;
  }
  if (Math.hypot(real, imaginary) <= MIN_SQUARENESS * total) return;
  const angle = -Math.atan2(-imaginary, -real) / 4;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const rotate = (x: number, z: number): number[] => [x * cosine - z * sine, x * sine + z * cosine];
  for (const pose of poses) {
    ({0: pose.x, 1: pose.z} = rotate(pose.x, pose.z));
    ({0: pose.tangentX, 1: pose.tangentZ} = rotate(pose.tangentX, pose.tangentZ));
    ({0: pose.normalX, 1: pose.normalZ} = rotate(pose.normalX, pose.normalZ));
  }
}
