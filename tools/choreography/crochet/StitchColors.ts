import type {Section} from '../../solver/Section';
import type {YarnEditor} from '../../solver/YarnEditor';
import type {HookRig} from './HookRig';

/**
 * Gives the `oldLoop` role to one thing at a time: first the strands that the hook passes under, then the loop
 * that the stitch began with. Every other loop on the hook has the `newLoop` role.
 */
export class StitchColors {
  private readonly yarn: YarnEditor;
  private readonly rig: HookRig;
  private targets: Section[] = [];

  constructor(yarn: YarnEditor, rig: HookRig) {
    this.yarn = yarn;
    this.rig = rig;
  }

  /** Replaces the previous targets. */
  markTargets(targets: Section[]): void {
    this.clearTargets();
    targets.forEach(section => this.yarn.setRole(section, 'oldLoop'));
    this.rig.getSections().forEach(loop => this.yarn.setRole(loop, 'newLoop'));
    this.targets = targets;
  }

  clearTargets(): void {
    this.targets.forEach(section => this.yarn.setRole(section, null));
    this.targets = [];
  }

  /** Does nothing while the hook is empty. */
  markOldestLoop(): void {
    const [loop] = this.rig.getSections();
    if (loop) this.yarn.setRole(loop, 'oldLoop');
  }
}
