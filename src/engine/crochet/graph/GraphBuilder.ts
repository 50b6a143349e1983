import type {Insertion, OperationReference} from '@pattern/crochet/placement';
import type {CrochetStitchId} from '@pattern/crochet/registry';
import type {Foundation} from '@pattern/model';

import type {CrochetRow} from './drawableRows';
import type {CrochetNode, NodeRole, Opening, Post} from './types';

const MAGIC_RING_NODE_COUNT = 8;

/** Makes a node for each operation, and resolves each insertion to an opening. */
export class GraphBuilder {
  readonly nodes: CrochetNode[] = [];
  /** By course, the node of the first operation. */
  private readonly operationStarts: number[] = [];
  private ringNodes: CrochetNode[] = [];
  private courseIndex = 0;

  /** `side` is that of the first row. */
  constructor(
    {kind, stitchCount, yarnIndex}: Foundation,
    private side: number,
  ) {
    const {nodes} = this;
    if (kind === 'magicRing') {
      for (let index = 0; index < MAGIC_RING_NODE_COUNT; index++) this.addNode('ring', 'ch', yarnIndex);
      nodes[0].previousIndex = nodes.length - 1;
      this.ringNodes = [...nodes];
    } else {
      if (kind === 'chain') this.side = -side;
      this.addNode('slipKnot', 'ch', yarnIndex);
      for (let index = 0; index < stitchCount; index++) this.addNode('body', 'ch', yarnIndex);
    }
    if (kind === 'chainRing') {
      this.ringNodes = nodes.slice(1);
      addPost(this.addNode('join', 'sl st', yarnIndex), getStitchOpening(nodes[1]), 'both');
    }
    this.operationStarts.push(1);
  }

  addRow(row: CrochetRow): void {
    const {nodes} = this;
    const {operations, placements} = row;
    this.courseIndex++;
    this.side = row.side === 'right' ? 1 : -1;
    const startIndex = nodes.length;
    const isAttached = row.attachesYarn && this.courseIndex > 1;
    if (isAttached) this.addNode('travel', 'sl st', operations[0].yarnIndex).previousIndex = startIndex;
    this.operationStarts.push(nodes.length);
    let firstStitch: CrochetNode | null = null;
    for (let index = 0; index < operations.length; index++) {
      const {stitchId, yarnIndex} = operations[index];
      const {role, insertions} = placements[index];
      const isCountedChain = role === 'stitch' && stitchId === 'ch';
      const isAuxiliary = role === 'turningChain' || role === 'travel' || role === 'join';
      const nodeRole = isCountedChain ? 'turningChain' : isAuxiliary ? role : 'body';
      const node = this.addNode(nodeRole, stitchId as CrochetStitchId, yarnIndex);
      for (let targetIndex = 0; targetIndex < insertions.length; targetIndex++) {
        const insertion = insertions[targetIndex];
        addPost(node, this.getOpening(insertion), getLoop(node, insertion));
      }
      if (role === 'stitch' && insertions.length > 0) firstStitch ??= node;
    }
    if (isAttached && firstStitch) this.attachYarn(nodes[startIndex], firstStitch, row);
    else this.assignChains(startIndex);
    if (firstStitch) this.orderFirstOpening(firstStitch);
  }

  private addNode(role: NodeRole, stitchId: CrochetStitchId, yarnIndex: number): CrochetNode {
    const {nodes, courseIndex, side} = this;
    const index = nodes.length;
    const startsYarn = index === 0 || (nodes[index - 1].role === 'ring' && role !== 'ring');
    const previousIndex = startsYarn ? index : index - 1;
    // prettier-ignore
    const node = {
      index, courseIndex, role, stitchId, yarnIndex, side, previousIndex,
      posts: [], opening: null, space: null, underside: null,
    };
    nodes.push(node);
    return node;
  }

  private getNode({rowOffset, index}: OperationReference): CrochetNode {
    return this.nodes[this.operationStarts[this.courseIndex - rowOffset] + index];
  }

  private getOpening(insertion: Insertion): Opening {
    switch (insertion.kind) {
      case 'stitch': {
        const node = this.getNode(insertion.operation);
        if (!insertion.isUnderside) return getStitchOpening(node);
        return (node.underside ??= {kind: 'underside', nodes: [node], posts: []});
      }
      case 'space': {
        // Stitches that are worked around a turning chain slide to its top.
        const chains = insertion.chains.map(reference => this.getNode(reference));
        const lastIndex = Math.max(...chains.map(({index}) => index));
        const nodes = chains.filter(({role, index}) => role === 'body' || index === lastIndex);
        return nodes[0].space ?? createSpace('space', nodes);
      }
      case 'gap': {
        // The V of the stitch that was made later spans the gap.
        const after = this.getNode(insertion.after);
        const node = after.side === this.side ? after : this.getNode(insertion.before);
        return node.space ?? createSpace('gap', [node]);
      }
      case 'ring':
        // Without a ring, the first chain serves as one.
        if (this.ringNodes.length === 0) return getStitchOpening(this.nodes[1]);
        return this.ringNodes[0].space ?? createSpace('ring', this.ringNodes);
    }
  }

  /** Draws the new yarn up where the row's turning chain stands, or else its first stitch. */
  private attachYarn(node: CrochetNode, firstStitch: CrochetNode, {placements}: CrochetRow): void {
    const firstOffset = firstStitch.index - node.index - 1;
    const hasOwnTarget =
      !placements[firstOffset].sharesTarget &&
      placements.slice(0, firstOffset).some(({role}) => role === 'stitch');
    let {opening} = firstStitch.posts[0];
    if (hasOwnTarget && opening.kind === 'stitch') {
      const [target] = opening.nodes;
      const step = target.side * node.side * (1 + placements[firstOffset].skippedCount);
      const earlierTarget = this.nodes[target.index - step];
      if (earlierTarget?.courseIndex === target.courseIndex) opening = getStitchOpening(earlierTarget);
    }
    const post: Post = {node, opening, loop: 'both'};
    node.posts.push(post);
    opening.posts.splice(opening.posts[0]?.node.role === 'join' ? 1 : 0, 0, post);
  }

  /** A round that ends in the opening in which it started reaches it from behind its first posts. */
  private orderFirstOpening(firstStitch: CrochetNode): void {
    const {nodes} = this;
    const {opening} = firstStitch.posts[0];
    let endIndex = firstStitch.index + 1;
    while (nodes[endIndex]?.posts.every(post => post.opening === opening)) endIndex++;
    const isReturning = ({node}: Post): boolean => node.index > endIndex;
    opening.posts = [
      ...opening.posts.filter(isReturning),
      ...opening.posts.filter(post => !isReturning(post)),
    ];
  }

  /**
   * Divides the chains between two rows, whichever row's text lists them. Those that the new row is worked into
   * extend the previous course, and the rest are the new course's turning chain.
   */
  private assignChains(startIndex: number): void {
    const {nodes} = this;
    let firstIndex = startIndex;
    let endIndex = startIndex;
    const isOpenFoundation = this.courseIndex === 1 && this.ringNodes.length === 0;
    while (nodes[firstIndex - 1].role === (isOpenFoundation ? 'body' : 'turningChain')) firstIndex--;
    while (nodes[endIndex]?.role === 'turningChain') endIndex++;
    const {courseIndex, side} = nodes[firstIndex - 1];
    let isExtension = false;
    for (let index = endIndex - 1; index >= firstIndex; index--) {
      isExtension ||= nodes[index].opening?.posts.some(post => post.node.role === 'body') ?? false;
      Object.assign(
        nodes[index],
        isExtension
          ? {role: 'body', courseIndex, side}
          : {role: 'turningChain', courseIndex: this.courseIndex, side: this.side},
      );
    }
  }
}

function getStitchOpening(node: CrochetNode): Opening {
  return (node.opening ??= {kind: 'stitch', nodes: [node], posts: []});
}

function createSpace(kind: Opening['kind'], nodes: CrochetNode[]): Opening {
  const space = {kind, nodes, posts: []};
  for (const node of nodes) node.space = space;
  return space;
}

function getLoop({stitchId}: CrochetNode, insertion: Insertion): Post['loop'] {
  if (insertion.kind !== 'stitch' || insertion.isUnderside) return 'both';
  if (insertion.loop === 'front' || insertion.loop === 'back') return insertion.loop;
  return stitchId === 'inv dec' ? 'front' : 'both';
}

function addPost(node: CrochetNode, opening: Opening, loop: Post['loop']): void {
  const post = {node, opening, loop};
  node.posts.push(post);
  opening.posts.push(post);
}
