/** Arc flags. The mirrors apply to the template, and REVERSED runs it from its last point to its first. */
export const MIRROR_X = 1;
export const MIRROR_Z = 2;
export const REVERSED = 4;
/** The connector after the arc is a leg that bows by its owner's legBows. */
export const BOWED = 8;

/** Integers per arc, and their offsets. */
export const ARC_STRIDE = 4;
export const ARC_TEMPLATE = 0;
/** The frame in which the template is written. Frame n is that of node n. */
export const ARC_NODE = 1;
export const ARC_FLAGS = 2;
/** A node near the arc, whose tile draws it. */
export const ARC_OWNER = 3;

/** Consecutive arcs of one yarn that appear with one row. It ends where the next section starts. */
export interface PathSection {
  startArc: number;
  isStrandStart: boolean;
  yarnIndex: number;
  rowIndex: number;
}

/** Each strand in turn, from end to end, as templates placed at nodes. A straight connector joins adjacent arcs. */
export class YarnPath {
  arcCount = 0;
  arcs: Int32Array;
  readonly sections: PathSection[] = [];
  /** By node: the first, the head and the last arc of its loop. The head is 0 if the node makes no loop. */
  readonly loopArcs: Int32Array;
  private isCut = false;

  constructor(nodeCount: number) {
    this.arcs = new Int32Array(4 * nodeCount * ARC_STRIDE);
    this.loopArcs = new Int32Array(3 * nodeCount);
  }

  addArc(templateId: number, nodeIndex: number, flags: number, ownerIndex: number): void {
    const offset = this.arcCount++ * ARC_STRIDE;
    let {arcs} = this;
    if (offset === arcs.length) {
      arcs = new Int32Array(2 * offset);
      arcs.set(this.arcs);
      this.arcs = arcs;
    }
    arcs[offset + ARC_TEMPLATE] = templateId;
    arcs[offset + ARC_NODE] = nodeIndex;
    arcs[offset + ARC_FLAGS] = flags;
    arcs[offset + ARC_OWNER] = ownerIndex;
  }

  bowLastConnector(): void {
    this.arcs[(this.arcCount - 1) * ARC_STRIDE + ARC_FLAGS] |= BOWED;
  }

  /** Assigns the arcs that are added from now on. */
  setSection(yarnIndex: number, rowIndex: number): void {
    const last = this.sections[this.sections.length - 1];
    const isStrandStart = this.isCut || last?.yarnIndex !== yarnIndex;
    if (isStrandStart || last.rowIndex !== rowIndex)
      this.sections.push({startArc: this.arcCount, isStrandStart, yarnIndex, rowIndex});
    this.isCut = false;
  }

  /** Makes the next section start a strand, even if its yarn is the same. */
  cutYarn(): void {
    this.isCut = true;
  }

  /** Returns the first arc of each strand, followed by arcCount. */
  listStrandStarts(): number[] {
    const firstSections = this.sections.filter(({isStrandStart}) => isStrandStart);
    return [...firstSections.map(({startArc}) => startArc), this.arcCount];
  }
}

/** `side` is the sign of x and `face` the sign of z. Zero counts as positive. */
export function getMirrorFlags(side: number, face: number): number {
  return (side < 0 ? MIRROR_X : 0) | (face < 0 ? MIRROR_Z : 0);
}
