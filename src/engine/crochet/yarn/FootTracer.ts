// Leads each strand of a post through its opening. Strands are ranked in working order, two to a post.
import {getCrossProduct, normalizeVector, scaleVector} from '../../vec3';
import {REVERSED, type YarnPath} from '../../yarn/YarnPath';
import {isStitchOpening, type CrochetNode, type Post} from '../graph/types';
import {locateInSpace} from '../layout/anchors';
import type {CrochetLayout} from '../layout/layout';
import {getNormal, getPosition, getTangent, sampleAnchor} from '../layout/pose';
import {OPENING_OFFSET, STITCH_HEIGHTS} from '../layout/stitchSizes';
import type {FrameTable} from './FrameTable';
import {getCrochetTemplateId} from './templateIds';

const SINGLE_FEET = ['foot0of2', 'foot1of2'].map(getCrochetTemplateId);
const TURNED_FEET = ['turnedFoot0of2', 'turnedFoot1of2'].map(getCrochetTemplateId);
const PAIRED_FEET = ['foot0of4', 'foot1of4', 'foot2of4', 'foot3of4'].map(getCrochetTemplateId);
const FAN_FOOT = getCrochetTemplateId('fanFoot');
const RING_FOOT = getCrochetTemplateId('ringFoot');
const SPACE_FOOT = getCrochetTemplateId('spaceFoot');
const BACK_LOOP_FOOT = getCrochetTemplateId('backLoopFoot');
const FRONT_LOOP_FOOT = getCrochetTemplateId('frontLoopFoot');

/** The strands of three or more posts lie on a circle that fits the opening under an arched V. */
const FAN_CENTER_Y = -0.4;
const FAN_RADIUS = 1.2;
const FAN_ANGLE = 1.85 * Math.PI;
/** The share of its angle on that circle by which a strand's ends lean away from the direction of its post. */
const FAN_LEAN_SHARE = 0.35;
/** The length of one leg of a V over which strands spread, and their greatest spacing. */
const LEG_LENGTH = 3.6;
const STRAND_SPACING = 1.5;
/** Where a space has more posts than this per chain, each post's first strand passes below its second. */
const MAX_LEVEL_POST_COUNT = 1.9;
const STACKED_DEPTH_SCALE = 1.28;
/** The depth of a foot between two posts, in depths of a foot around a chain, per unit of their height. */
const GAP_DEPTH_SCALE = 0.125;
const MAX_GAP_DEPTH_SCALE = 1.7;

export class FootTracer {
  constructor(
    private readonly layout: CrochetLayout,
    private readonly frames: FrameTable,
    private readonly path: YarnPath,
  ) {}

  /** Adds a post's first strand, from the crocheter's back to the front, or its returning one. */
  addFoot(post: Post, isReturning: boolean, ownerIndex: number): void {
    const {node, opening, loop} = post;
    const postCount = opening.posts.length;
    const rank = (postCount > 1 ? 2 * opening.posts.indexOf(post) : 0) + (isReturning ? 1 : 0);
    if (!isStitchOpening(opening)) return this.addSpaceFoot(post, rank, ownerIndex);
    const target = opening.nodes[0];
    const isTurned = target.side !== node.side;
    const flags = isReturning === isTurned ? 0 : REVERSED;
    // Counts strands from the target's +x side.
    const slot = target.side === opening.posts[postCount - 1].node.side ? rank : 2 * postCount - 1 - rank;
    if (loop !== 'both' && !target.underside) {
      const x =
        OPENING_OFFSET + (postCount - 0.5 - slot) * Math.min(STRAND_SPACING, LEG_LENGTH / (2 * postCount));
      const templateId = holdsBackLeg(post) ? BACK_LOOP_FOOT : FRONT_LOOP_FOOT;
      this.path.addArc(
        templateId,
        this.frames.addMovedFrame(target.index, {x, y: 0, angle: 0}),
        flags,
        ownerIndex,
      );
    } else if (postCount > 2 || target.underside) {
      this.path.addArc(FAN_FOOT, this.addFanFrame(post, slot), flags, ownerIndex);
    } else {
      const templateIds = postCount === 2 ? PAIRED_FEET : isTurned ? TURNED_FEET : SINGLE_FEET;
      this.path.addArc(templateIds[slot], target.index, flags, ownerIndex);
    }
  }

  /** Adds the tail's pass under the front loop of a stitch of the last round. */
  addGatherPass({index}: CrochetNode): void {
    const frameIndex = this.frames.addMovedFrame(index, {x: OPENING_OFFSET, y: 0, angle: 0});
    this.path.addArc(FRONT_LOOP_FOOT, frameIndex, 0, index);
  }

  private addFanFrame(post: Post, slot: number): number {
    const {frames} = this;
    const {posts, nodes} = post.opening;
    const {index, opening, underside} = nodes[0];
    const getAngle = (first: Post, second: Post): number => {
      const project = (rank: number): number =>
        (frames.projectOrigin(index, first.node.index, rank) +
          frames.projectOrigin(index, second.node.index, rank)) /
        2;
      return Math.atan2(project(1) - OPENING_OFFSET, project(2) - FAN_CENTER_Y);
    };
    const middleAngle = getAngle(posts[(posts.length - 1) >> 1], posts[posts.length >> 1]);
    const range = opening && underside ? FAN_ANGLE / 2 : FAN_ANGLE;
    const angle = middleAngle + (range * (posts.length - 0.5 - slot)) / (2 * posts.length);
    const postAngle = getAngle(post, post);
    const lean = Math.atan2(Math.sin(angle - postAngle), Math.cos(angle - postAngle));
    return frames.addMovedFrame(index, {
      x: OPENING_OFFSET + FAN_RADIUS * Math.sin(angle),
      y: FAN_CENTER_Y + FAN_RADIUS * Math.cos(angle),
      angle: postAngle + FAN_LEAN_SHARE * lean,
    });
  }

  private addSpaceFoot({node, opening}: Post, rank: number, ownerIndex: number): void {
    const {poses, graph} = this.layout;
    const anchor = locateInSpace(opening, (rank + 0.5) / 2, graph.nodes);
    const normal = sampleAnchor(poses, anchor, getNormal);
    const up = normalizeVector(getCrossProduct(normal, sampleAnchor(poses, anchor, getTangent)));
    const isMagicRing = anchor.target.role === 'ring';
    const isStacked =
      opening.kind !== 'ring' &&
      rank % 2 === 0 &&
      opening.posts.length > MAX_LEVEL_POST_COUNT * opening.nodes.length;
    const gapScale = opening.kind === 'gap' ? GAP_DEPTH_SCALE * STITCH_HEIGHTS[anchor.target.stitchId] : 1;
    const depthScale =
      Math.min(Math.max(gapScale, 1), MAX_GAP_DEPTH_SCALE) * (isStacked ? STACKED_DEPTH_SCALE : 1);
    const origin = sampleAnchor(poses, anchor, getPosition);
    const frameIndex = this.frames.addUprightFrame(
      origin,
      scaleVector(up, depthScale),
      scaleVector(normal, node.side),
      1,
    );
    this.path.addArc(isMagicRing ? RING_FOOT : SPACE_FOOT, frameIndex, rank % 2 ? REVERSED : 0, ownerIndex);
  }
}

/** Whether a post in one loop holds the leg that was at the back when its target was made. */
export function holdsBackLeg({node, opening, loop}: Post): boolean {
  return (loop === 'back') === (node.side === opening.nodes[0].side);
}
