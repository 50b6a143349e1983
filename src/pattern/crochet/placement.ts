// Where the interpreter worked each operation of a crochet row.
import type {Loop} from './terms';

/** An earlier operation. The foundation is the row before the first, with one operation per chain in the order made. */
export interface OperationReference {
  /** 0 is the same row and 1 the previous one. 2 is a turning chain made at the end of the row before that. */
  rowOffset: number;
  /** The index in that row's `operations`. */
  index: number;
}

export type Insertion =
  /** Into a stitch or a single chain. `isUnderside` marks the second side of a foundation chain. */
  | {kind: 'stitch'; operation: OperationReference; loop: Loop; isUnderside?: boolean}
  /** Around the chains of a chain space, which are listed in this row's working direction. */
  | {kind: 'space'; chains: OperationReference[]}
  /** Between the posts of two adjacent stitches. */
  | {kind: 'gap'; before: OperationReference; after: OperationReference}
  /** Into the center of the magic ring or chain ring. */
  | {kind: 'ring'};

export type OperationRole =
  /** Counts as a stitch. For a chain, it is the top of a turning chain that counts. */
  | 'stitch'
  /** One chain of a chain space. */
  | 'space'
  /** Any other chain at the row's start, and every chain at its end. */
  | 'turningChain'
  /** A slip stitch that moves the row's start. */
  | 'travel'
  /** Closes the round. */
  | 'join'
  /** A chain that the same row works back along, or a stitch in one: a picot or a tentacle. */
  | 'branch';

export interface Placement {
  role: OperationRole;
  /** One for each `targetIndex` of the stitch's primitives; none for a chain. */
  insertions: readonly Insertion[];
  /** The previous operation other than a chain has the same target, as in an increase or a shell. */
  sharesTarget: boolean;
  /** The number of stitches, not chains, left unworked between the previous target and this one. */
  skippedCount: number;
}
