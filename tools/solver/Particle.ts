import type {Vec3} from '@engine/vec3';

/** A point of the yarn's centerline. Forces are displacements per substep. */
export class Particle {
  x = NaN;
  y = NaN;
  z = NaN;
  previousX = NaN;
  previousY = NaN;
  previousZ = NaN;
  forceX = 0;
  forceY = 0;
  forceZ = 0;
  /** The yarn distance recorded for the ply phase. Only the ends of sections use it. */
  yarnDistance = 0;
  /** Remeshing keeps a particle for as long as it is pinned. */
  pinCount = 0;
  /** Set by the simulation on the particles of frozen sections. */
  isFrozen = false;

  constructor(position: Vec3) {
    this.setPosition(position);
  }

  /** Also sets the velocity to zero. */
  setPosition([x, y, z]: Vec3): void {
    this.x = this.previousX = x;
    this.y = this.previousY = y;
    this.z = this.previousZ = z;
  }

  getPosition(): Vec3 {
    return [this.x, this.y, this.z];
  }

  getDistanceTo(other: Particle): number {
    return Math.sqrt((other.x - this.x) ** 2 + (other.y - this.y) ** 2 + (other.z - this.z) ** 2);
  }

  addForce(x: number, y: number, z: number, scale: number): void {
    this.forceX += x * scale;
    this.forceY += y * scale;
    this.forceZ += z * scale;
  }

  addDisplacement(x: number, y: number, z: number, scale: number): void {
    if (this.isFrozen) return;
    this.x += x * scale;
    this.y += y * scale;
    this.z += z * scale;
  }

  /** Adds a spring force toward `target`, limited to `maxForce` so that contacts always overcome it. */
  addSpringForce(target: Vec3, stiffness: number, maxForce: number): void {
    const x = target[0] - this.x;
    const y = target[1] - this.y;
    const z = target[2] - this.z;
    this.addForce(x, y, z, Math.min(stiffness, maxForce / (Math.sqrt(x * x + y * y + z * z) || 1)));
  }
}
