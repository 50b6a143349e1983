// The stitches and repeats within one row.

{
  // Bounds recursion and backtracking on input such as "((((((".
  const MAX_BRACKET_DEPTH = 5;
  let bracketDepth = 0;
  // A chart row has at most 60 stitches, so this leaves room for a marker after each.
  const MAX_TERM_COUNT = 125;
  let invalidRowCount = 0;
}

RowTerms = head:(RowTerm / Unsupported) tail:(Separator @RowTerm / UnsupportedSeparator @Unsupported)|..{ return MAX_TERM_COUNT; }|
  extent:(RepeatSeparator RepeatVerb _ @FillExtent)? {
    if (tail.length === MAX_TERM_COUNT) options.rejectLongRow(range());
    const terms = [head, ...tail].filter(Boolean);
    if (terms.some(({kind}) => kind === 'unclosedRepeat' || kind === 'unsupportedStitch')) invalidRowCount++;
    return extent ? [{kind: 'repeat', terms, extent, range: range()}] : terms;
  }

AsTheyAppear
  = ( ("knit" / "k") _ The? ("knits" / "knit" / "k") (_ StitchWord)? Joiner
      ("purl" / "p") _ The? ("purls" / "purl" / "p") (_ StitchWord)?
    / ("work" / "knit") _ ("all" _)? The? (StitchWord _)? "as" _ "they" _ ("appear" / "face you" / "present themselves") )
    { return [{kind: 'asTheyAppear', range: range()}]; }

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

Term = StitchTerm / BracketRepeat / Marker

// A row continues on the next line, unless a full stop or a blank line ends it.
Separator
  = ", " ![ate,;\n]
  / " "? [,;] "\n"+ !StatementStart !"end" !Connective
  / [ ,;-]* ("." " "? / "\n" !GlossaryEntry !StatementStart)?
    (("and" / "then" / "end" "ing"? (_ "with")?) WordEnd [ \n,]*)|..2|

UnsupportedSeparator = " "? ([,;] [ ,;\n]*)?

RepeatSeparator = [ \n,;.:-]* (("and" / "then") _)?

// Repeats

BracketRepeat
  = !TrailerPart [([{] _ EnterBracket terms:(&{ return bracketDepth <= MAX_BRACKET_DEPTH; } @Terms)? LeaveBracket
    &{ return terms; } [ \n,;]* [)\]}] extent:((RepeatSeparator RepeatVerb)? _ @Extent)?
    { return {kind: 'repeat', terms, extent: extent ?? {kind: 'times', count: 1}, range: range()}; }

EnterBracket = "" { bracketDepth++; }

LeaveBracket = "" { bracketDepth--; }

AsteriskRepeat = "*"+ [ \n,]* terms:Terms extent:AsteriskEnd? lastStitch:LastRepeatEnding? {
  return extent ? {kind: 'repeat', terms, extent, lastStitch, range: range()} : {kind: 'unclosedRepeat', range: range()};
}

AsteriskEnd
  = ([ \n,;.]* "*"+)? RepeatSeparator @(RepeatFromAsterisk / "(" @RepeatFromAsterisk ")")
  / [ \n,;.]* "*"+ extent:(_ @Extent)? { return extent ?? {kind: 'fill'}; }
  / [ \n,;]* @FillExtent

// "rep from * 3 times" means three passes to some authors and four to others; the stitch count decides.
RepeatFromAsterisk = !RowRepeat RepeatVerb AsteriskReference? extent:([ \n,]* @Extent)? {
  if (extent?.kind !== 'times') return extent ?? {kind: 'fill'};
  return {kind: 'fill', allowedCounts: [extent.count, extent.count + 1]};
}

AsteriskReference
  = _ (("from" / "between") _)? The? ("*"+ ("'"? "s" WordEnd)? (_ ("to" / "and" / "-")? _ "*"+)? / "asterisk" "s"?)

LastRepeatEnding
  = RepeatSeparator "end" "ing"? _ The? "last" _ RepeatVerb [ \n,:]* ("with" _)? @StitchTerm
    ([ \n(]* "instead" _ "of" _ Stitch ")"?)?

Extent = FillExtent / CountedExtent

FillExtent
  = ("across" _)? ("to" / "until" / "till") _ The? ("last" / "final") _
    count:(@Count (_ StitchWord)? / StitchWord { return 1; }) ":"? { return {kind: 'fill', reservedCount: count}; }
  / "until" _ UntilFiller* count:Count _ StitchWord CountSuffix+ { return {kind: 'fill', reservedCount: count}; }
  / (("across" _)? ("to" / "until" / "till") _ The? "end" (_ "of")? / ("all" _ ("the way" _)?)? "across")
    WordEnd (" the"? " row" !(" "? [0-9]) / _ The? "row" &(" "? [\n.,;(] / !.))? { return {kind: 'fill'}; }

CountedExtent
  = ("for" _)? "a" _ "total" _ "of" _ count:Multiplier { return {kind: 'total', count}; }
  / count:Multiplier _ ("in" _)? ("total" / "all") WordEnd { return {kind: 'total', count}; }
  / count:(@Count _ "more" _ Times / @Multiplier _ ("more" / "again")) { return {kind: 'total', count: count + 1}; }
  / count:Multiplier { return {kind: 'times', count}; }

Multiplier = "twice" { return 2; } / "once" { return 1; } / "x" _ @Integer / @Count _ Times

// Stitches

StitchTerm = stitch:Stitch extent:(![,\])] _ @Extent)? {
  const term = {kind: 'stitch', operation: stitch.operation, count: stitch.count ?? 1, range: range()};
  const isUncounted = stitch.count === null;
  const appliedExtent = extent ?? (stitch.isWholeRow ? {kind: 'fill'} : null);
  if (!appliedExtent) return term;
  // In "k1, p1 across" and "yo, k2tog to end" the extent may also cover the preceding stitches.
  const isStartImplicit = !isUncounted && (extent.kind === 'fill' || stitch.operation.length === 1);
  return {kind: 'repeat', terms: [term], extent: appliedExtent, isStartImplicit, range: range()};
}

Stitch
  = operation:[kp] count:Integer &[,;\])] { return {operation, count}; }
  / operation:Decrease { return {operation, count: 1}; }
  / YarnOver count:Integer? { return {operation: 'yo', count: count ?? 1}; }
  / ("double" / "2") " "? YarnOver { return {operation: 'yo', count: 2}; }
  / operation:KnitOrPurl count:StitchCount { return {operation, count}; }
  / operation:KnitOrPurl AllStitches { return {operation, count: null, isWholeRow: true}; }
  / !PlainRows operation:KnitOrPurl { return {operation, count: null, isWholeRow: text().length > 1}; }

KnitOrPurl = ("knit" / "k") WordEnd { return 'k'; } / ("purl" / "p") WordEnd { return 'p'; }

StitchCount
  = ("." / _) The? (("next" / "first" / "last" / "remaining") _)? !LineNumber !Ordinal @Count
    !(" "? (Times / "more" / RowWord !(" "? [0-9]))) (_ StitchWord)?

AllStitches
  = " " The? ("all" / "every" / "each" / "remaining" / "rem") WordEnd (_ "the" WordEnd)? (_ StitchWord)?
  / " " ("the " ("whole " / "entire ")? / "whole " / "entire ") "row" WordEnd

YarnOver
  = ("yon" / "yo" / "y.o" / "yfwd" / "yfrn" / "yfon" / "yf" / "yrn"
    / "yarn" [ \n-]* ("over" / "forward" / "round") (_ "needle")?) WordEnd

Decrease
  = operation:KnitOrPurl [ \n.]* Two [ \n-]* Together { return `${operation}2tog`; }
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

KnitOne = ("knit" / "k") _ ("1" / "one")?

Knitwise = "knitwise" / "k" "-"? "wise" / "as if to " ("knit" / "k2tog")

PassOver = "psso" / "p2sso" / "pass" _ The? (Two _)? ("slipped" / "slip" / "sl") _ StitchWord _ "over"

Together = ("together" / "tog") WordEnd

Two = "2" / "two"

Joiner = [ \n,-]* ("and" _)?

// Markers do not change the fabric.
Marker = ("pm" / "sm" / "slm" / ("place" / "slip") _ "marker") WordEnd { return null; }

Unsupported = UnsupportedWords / !TrailerPart [*()[\]{}] [^\n]* { return {kind: 'unclosedRepeat', range: range()}; }

UnsupportedWords = !([ =:-]* (StatementStart / TrailerPart / RepeatVerb / FillExtent)) [^,;.*()[\]{}\n]+
  { return {kind: 'unsupportedStitch', range: range()}; }
