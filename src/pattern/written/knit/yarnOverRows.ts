// A plain row that treats the previous row's yarn overs differently: "knit, dropping the yarn overs".
import {MARKER, orientEdge, TURNING_POINT, YARN_OVER_LOOP} from '../../knit/edge';
import type {RowReading} from '../grammar';
import {createStitch} from '../row/termBuilders';
import {phrase} from '../text/Phrase';
import type {Scanner} from '../text/Scanner';

const YARN_OVERS =
  "((all|each|of|the|extra)* (yo|yos|yo's|yarn (over|overs)) st? ((from|of) the? (previous|last) (row|round))?)";
const YARN_OVER_ROW = phrase`{k|p} (across|around|to the? end (of the? row)?|all st)? ,? {[?} (and|but|making sure (you|to))?
  ((dropping|drop) ${YARN_OVERS} (off the? needle|as you go)*|{k|p|knitting|purling} ${YARN_OVERS} (tbl|through the? back loop))`;

export function readYarnOverRow(scanner: Scanner): RowReading | null {
  const captures = scanner.attempt(() => {
    const match = scanner.accept(YARN_OVER_ROW);
    return match && (!match[1] || scanner.acceptWord(']')) ? match : null;
  });
  if (!captures) return null;
  const [face, , twistedFace] = captures;
  const plain = createStitch(face as 'k' | 'p');
  const special = createStitch(twistedFace ? (twistedFace[0] === 'k' ? 'k1 tbl' : 'p1 tbl') : 'drop');
  return {
    listCandidates({edge, side}) {
      if (!edge?.includes(YARN_OVER_LOOP) || edge.includes(TURNING_POINT)) return [];
      const loops = Array.from(orientEdge(edge, side)).filter(loop => loop !== MARKER);
      return [{terms: loops.map(loop => (loop === YARN_OVER_LOOP ? special : plain))}];
    },
  };
}
