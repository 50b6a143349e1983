// The stitches and repeats within one row.

{{
  const isFill = term => term.kind === 'repeat' && term.extent.kind === 'fill';

  /** In "k2, p2 across" and "yo, k2tog to end", a row's first two stitches repeat together. */
  function groupLeadingPair(terms) {
    const [first, second, ...rest] = terms;
    if (first?.kind !== 'stitch' || !second?.isStartImplicit || !isFill(second)) return terms;
    const pairName = [first.operation, second.terms[0].operation].sort().join();
    if (!['k,p', 'k2tog,yo', 'p2tog,yo', 'ssk,yo'].includes(pairName)) return terms;
    const range = {start: first.range.start, end: second.range.end};
    return [{kind: 'repeat', terms: [first, ...second.terms], extent: second.extent, range}, ...rest];
  }

  /** In "k1, [yo, k2tog], k1" the brackets fill the row, because no other term can. */
  function fillWithUncountedGroup(terms) {
    const groups = terms.filter(term => term.isUncounted && term.terms.length > 1);
    if (groups.length !== 1 || terms.some(isFill)) return terms;
    return terms.map(term => (term === groups[0] ? {...term, extent: {kind: 'fill'}} : term));
  }
}}

{
  // Bounds recursion and backtracking on input such as "((((((".
  const MAX_BRACKET_DEPTH = 5;
  let bracketDepth = 0;
  // A chart row has at most 60 stitches, so this leaves room for a marker after each.
  const MAX_TERM_COUNT = 125;
  let invalidRowCount = 0;
}

RowTerms = head:(RowTerm / Unsupported) tail:LaterRowTerms repeat:(RepeatFromRowStart LaterRowTerms)? {
  const terms = [head, tail].flat().filter(Boolean);
  if (terms.some(({kind}) => kind === 'unclosedRepeat' || kind === 'unsupportedStitch')) invalidRowCount++;
  if (!repeat) return fillWithUncountedGroup(groupLeadingPair(terms));
  const [extent, laterTerms] = repeat;
  return [{kind: 'repeat', terms, extent, range: range()}, ...laterTerms];
}

LaterRowTerms = terms:(Separator @RowTerm / UnsupportedSeparator @Unsupported)|..{ return MAX_TERM_COUNT; }| {
  if (terms.length === MAX_TERM_COUNT) options.rejectLongRow(range());
  return terms.flat().filter(Boolean);
}

RepeatFromRowStart
  = RepeatSeparator RepeatVerb _ @FillExtent
  / [ ,;-]* ("(" RepeatVerb ")" / RepeatVerb) &SentenceEnd { return {kind: 'fill'}; }

AsTheyAppear
  = (MatchedStitches / WorkAsTheyAppear (" (" MatchedStitches ")")?)
    yarnOverOperation:([ ,;]* "and "? @("k" "nit"? { return 'k'; } / "p" "url"? { return 'p'; }) ("ting" / "ing")?
      " " ("all " / "each ")? The? YarnOverName ("'"? "s")?)?
    { return [{kind: 'asTheyAppear', yarnOverOperation, range: range()}]; }

WorkAsTheyAppear
  = ("work" / "knit") _ (("all" / "each") _)? The? (StitchWord _)? "as" _
    ("they" _ ("appear" / "face you" / "present themselves") / "it appears")

MatchedStitches = MatchedKnits Joiner MatchedPurls / MatchedPurls Joiner MatchedKnits

MatchedKnits = ("knit" / "k") _ ("over " / "all ")? The? ("knits" / "knit" / "k") (_ StitchWord)?

MatchedPurls = ("purl" / "p") _ ("over " / "all ")? The? ("purls" / "purl" / "p") (_ StitchWord)?

// A bare "k" or "p" is one stitch, except when it is the row's only word.
SingleLetterRow = operation:[kp] !StitchCount !(_ Extent) &(" "? [\n.] / " "? TrailerPart / !.) {
  const terms = [{kind: 'stitch', operation, count: 1, range: range()}];
  return [{kind: 'repeat', terms, extent: {kind: 'fill'}, range: range()}];
}

RowTerm = AsteriskRepeat / Term

Terms = head:(Term / UnsupportedWords) tail:(Separator @Term / UnsupportedSeparator @UnsupportedWords)|..{ return MAX_TERM_COUNT; }| {
  if (tail.length === MAX_TERM_COUNT) options.rejectLongRow(range());
  return [head, ...tail].filter(Boolean);
}

Term = StitchTerm / Aside / DoubleYarnOverPair / BracketRepeat / Marker

// A row continues on the next line, unless a full stop or a blank line ends it.
Separator
  = ", " ![ate,;\n]
  / " "? [,;] "\n"+ !StatementStart !"end" !Connective
  / ("." &[,;])? [ ,;-]* ("." " "? / "\n" !GlossaryEntry !StatementStart)?
    (("and" / "then" / "end" "ing"? (_ "with")?) WordEnd [ \n,]*)|..2|

UnsupportedSeparator = " "? ("."? [,;] [ ,;\n]*)?

RepeatSeparator = [ \n,;.:-]* (("and" / "then") _)?

// Repeats

BracketRepeat
  = !TrailerPart (RepeatVerb ":"? " ")? [([{] _ EnterBracket terms:(&{ return bracketDepth <= MAX_BRACKET_DEPTH; } @Terms)? LeaveBracket
    &{ return terms; } [ \n,;.]* [)\]}] extent:BracketExtent?
    { return {kind: 'repeat', terms, extent: extent ?? {kind: 'times', count: 1}, isUncounted: !extent, range: range()}; }

BracketExtent
  = (RepeatSeparator RepeatVerb BracketReference? / ",")? _ @Extent
  / [ ,;.-]* RepeatVerb (BracketReference / &([,;] / SentenceEnd)) { return {kind: 'fill'}; }

BracketReference = " " ReferenceWords ("parenthes" [ei] "s" / "brackets" / [([] " "? [)\]])

ReferenceWords = (("the" / "instructions" / "stitches" / "sts" / "from" / "between" / "within" / "in" / "two") WordEnd _)*

// Each loop of a double yarn over is one stitch, so this is not an increase.
DoubleYarnOverPair
  = [([] first:StitchTerm Joiner second:StitchTerm [)\]] " in" "to"? " " The? "next "? ("double " / "dbl ") YarnOver
    &{ return first.count === 1 && second.count === 1; }
    { return {kind: 'repeat', terms: [first, second], extent: {kind: 'total', count: 1}, range: range()}; }

EnterBracket = "" { bracketDepth++; }

LeaveBracket = "" { bracketDepth--; }

AsteriskRepeat = "*"+ [ \n,]* terms:Terms extent:AsteriskEnd? lastStitch:LastRepeatEnding? {
  if (extent) return {kind: 'repeat', terms, extent, lastStitch, range: range()};
  // In "*k3, p5 to last st, k1" the repeat's extent was read as that of its last stitch.
  const index = terms.findIndex(term => term.isStartImplicit && isFill(term));
  if (index < 0) return {kind: 'unclosedRepeat', range: range()};
  const repeatedTerms = [...terms.slice(0, index), ...terms[index].terms];
  return [{kind: 'repeat', terms: repeatedTerms, extent: terms[index].extent, lastStitch, range: range()}, ...terms.slice(index + 1)];
}

AsteriskEnd
  = ([ \n,;.]* "*"+)? RepeatSeparator @(RepeatFromAsterisk / "(" @RepeatFromAsterisk ")")
  / [ \n,;.]* "*"+ extent:([,;]? _ @Extent)? { return extent ?? {kind: 'fill'}; }
  / [ \n,;]* @FillExtent

// "rep from * 3 times" means three passes to some authors and four to others; the stitch count decides.
RepeatFromAsterisk = !RowRepeat RepeatVerb AsteriskReference? extent:([ \n,]* @Extent)? {
  if (extent?.kind !== 'times') return extent ?? {kind: 'fill'};
  return {kind: 'fill', allowedCounts: [extent.count, extent.count + 1]};
}

AsteriskReference
  = _ ReferenceWords ("*"+ ("'"? "s" WordEnd)? (_ ("to" / "and" / "-")? _ "*"+)? / "asterisk" "s"?)

LastRepeatEnding
  = RepeatSeparator "end" "ing"? _ The? "last" _ RepeatVerb [ \n,:]* ("with" _)? @StitchTerm
    ([ \n(]* "instead" _ "of" _ Stitch ")"?)?

Extent = FillExtent / CountedExtent

FillExtent
  = Across? FillLead ("last" / "final") _ count:(@Count (" (" Integer ")")? (_ StitchWord)? / StitchWord { return 1; })
    OfRow? ":"? { return {kind: 'fill', reservedCount: count}; }
  / Across? FillLead count:Count _ StitchWord (_ ("before" / "from") _ The? "end" / CountSuffix+) OfRow?
    { return {kind: 'fill', reservedCount: count}; }
  / (Across? FillLead "end" WordEnd OfRow? / Across) { return {kind: 'fill'}; }

// "to the", "until you reach the", "till there are".
FillLead = _ ("to" / "until" / "till" / "til") WordEnd _ UntilFiller*

Across = ("all" _ ("the way" _)?)? "across" WordEnd OfRow?

OfRow = (_ ("of" / "in") WordEnd)? (" the"? " row" !(" "? [0-9]) / _ The? "row" &(" "? [\n.,;(] / !.))

CountedExtent
  = ("for" _)? "a" _ "total" _ "of" _ count:Multiplier { return {kind: 'total', count}; }
  / count:Multiplier _ ("in" _)? ("total" / "all") WordEnd { return {kind: 'total', count}; }
  / count:(@Count _ "more" _ Times / ("another" / "a further") " " @Multiplier / @Multiplier _ ("more" / "again")) { return {kind: 'total', count: count + 1}; }
  / count:Multiplier { return {kind: 'times', count}; }

Multiplier = "twice" { return 2; } / "once" { return 1; } / "x" _ @Integer / @Count _ Times

// Stitches

StitchTerm = stitch:GlossedStitch extent:(![,\])] _ @Extent)? {
  const term = {kind: 'stitch', operation: stitch.operation, count: stitch.count ?? 1, range: range()};
  const isUncounted = stitch.count === null;
  const appliedExtent = extent ?? (stitch.isWholeRow ? {kind: 'fill'} : null);
  if (!appliedExtent) return term;
  // In "k1, p1 across" and "yo, k2tog to end" the extent may also cover the preceding stitches.
  const isStartImplicit = !isUncounted && (extent.kind === 'fill' || stitch.operation.length === 1);
  return {kind: 'repeat', terms: [term], extent: appliedExtent, isStartImplicit, range: range()};
}

// "yo (yarn over)" and "k1 (edge st)" are one stitch each.
GlossedStitch
  = @stitch:Stitch
    (" (" (gloss:Stitch &{ return gloss.operation === stitch.operation && gloss.count === stitch.count; }
      / EdgeWord (" " StitchWord)?) ")" !(_ Extent))?

Stitch
  = operation:[kp] count:Integer &[,;\])] { return {operation, count}; }
  / operation:Decrease { return {operation, count: 1}; }
  // Before a purl, bringing the yarn forward is part of the one yarn over.
  / ("yfwd" / "yf") Joiner "yrn" &(Joiner "p") { return {operation: 'yo', count: 1}; }
  / YarnOver count:Integer? { return {operation: 'yo', count: count ?? 1}; }
  / ("double" / "2") " "? YarnOver { return {operation: 'yo', count: 2}; }
  / operation:KnitOrPurl count:StitchCount { return {operation, count}; }
  / operation:KnitOrPurl " " The? ("first" / "next" / "last") " " ("stitch" / "st") WordEnd { return {operation, count: 1}; }
  / ("make " / "work ")? count:Count " "? operation:KnitOrPurl !(" "? Two _ Together / [0-9]) (" " StitchWord)?
    { return {operation, count}; }
  / operation:KnitOrPurl AllStitches { return {operation, count: null, isWholeRow: true}; }
  / !PlainRows operation:KnitOrPurl { return {operation, count: null, isWholeRow: text().length > 1}; }

KnitOrPurl = ("knit" / "k") WordEnd { return 'k'; } / ("purl" / "p") WordEnd { return 'p'; }

StitchCount
  = ("." / _) The? (("next" / "first" / "last" / "remaining") _)? !LineNumber !Ordinal @Count
    !(" "? (Times / "more" / RowWord !(" "? [0-9]))) (_ StitchWord)?

AllStitches
  = " " The? ("all" / "every" / "each" / "remaining" / "rem") WordEnd (_ "the" WordEnd)? (_ StitchWord)?
  / " plain" WordEnd
  / " " ("the " ("whole " / "entire ")? / "whole " / "entire ") "row" WordEnd

YarnOver = YarnOverName WordEnd

// Older British patterns write "wool" for "yarn".
YarnOverName
  = [yw] [ .]? ("fwd" / "frn" / "fon" / "fd" / [or] "."? "n")
  / "y" [ ./]? "o"
  / "yf"
  / ("yarn" / "wool") [ \n-]* ("over" / "forward" / "round" / "around") (_ The? "needle")?

Decrease
  = operation:KnitOrPurl [ \n.]* Two (_ StitchWord)? [ \n-]* Together { return `${operation}2tog`; }
  / &[sc] @(
      ("cddp" / "s2pp") WordEnd { return 'cddp'; }
    / ("cdd" / "s" "l"? "2kp" [o2]? / "cent" ("red" / "ered" / "ral") _ "double" _ "dec" "rease"?) WordEnd { return 'cdd'; }
    / "s" "l"? "k2p" "o"? WordEnd { return 'sk2p'; }
    / "sssp" WordEnd { return 'sssp'; }
    / ("ssp" / "slip" Joiner "slip" Joiner "purl") WordEnd { return 'ssp'; }
    / ("ssk" / "skp" "o"? / "slip" Joiner "slip" Joiner "knit") WordEnd { return 'ssk'; }
    / SlipOne Joiner ("knit" / "k") _ Two _ Together Joiner PassOver { return 'sk2p'; }
    / SlipOne Joiner KnitOne Joiner PassOver { return 'ssk'; }
    / SlipVerb Two (_ StitchWord)? (_ (Together / Knitwise))|..2| Joiner KnitOne Joiner PassOver { return 'cdd'; }
  )

SlipOne = SlipVerb ("1" / "one")? (_ StitchWord)? (_ (Knitwise / "k" &","))?

SlipVerb = ("slip" / "sl" / "s") [ \n.]*

KnitOne = ("knit" / "k") [ \n.]* ("1" / "one")?

Knitwise = "knitwise" / "k" "-"? "wise" / "as if to " ("knit" / "k2tog")

PassOver
  = "psso" / "p2sso" / "p.s.s.o"
  / "pass" _ The? (Two _)? ("slipped" / "slip" / "sl") _ StitchWord _ "over" (" the " ("knit " ("1" / StitchWord) / "k2tog"))?

Together = ("together" / "tog") WordEnd

Two = "2" / "two"

Joiner = [ \n.,-]* ("and" _)?

// Markers do not change the fabric.
Marker = ("pm" / "sm" / "slm" / ("place" / "slip") _ "marker") WordEnd { return null; }

// "(these are the edge stitches)" explains the row, whereas "(through the back loop)" would change it.
Aside = &[([] !TrailerPart AsideStart (!("loop" / "tbl" / "wrap" / "slip") [^()[\]\n])* [)\]]
  { return {kind: 'aside', range: range()}; }

AsideStart = RemarkStart / "(" ("these" / "thus" / "see" / "multiple") WordEnd / SentenceStart [([] !InstructionCue &(Word " " ([a-z0-9]+ " ")|2|)

Unsupported = UnsupportedWords / !TrailerPart [*()[\]{}] [^\n]* { return {kind: 'unclosedRepeat', range: range()}; }

UnsupportedWords = !([ =:-]* (StatementStart / TrailerPart / Connective? RepeatVerb / FillExtent)) [^,;.*()[\]{}\n]+
  { return {kind: 'unsupportedStitch', range: range()}; }
