// The statements of an English written pattern. The input is the lower-case output of
// normalizeText; syntax.ts declares the result types. Run `npm run grammar` after a change.

{
  let hasRows = false;
}

Pattern = Gap @(BelowProblemLimit @LocatedStatement Gap)|..{ return options.statementLimit; }| .*

BelowProblemLimit = &{ return invalidRowCount < options.problemLimit; }

Gap = [ \n.,;:!-]*

LocatedStatement = statement:Statement {
  hasRows = hasRows || statement.kind === 'rowDefinition' || statement.kind === 'plainRows';
  return {...statement, range: range()};
}

Statement
  = GlossaryEntry [^\n]* { return {kind: 'prose', role: 'glossary'}; }
  / SideNote
  / Connective|..4| @Instruction
  / (Connective / "i " / "we ")? @CastOn
  / MultipleSentence
  / SectionLabel
  / CastOnPrefix
  / Prose

Instruction = BindOff / PatternSummary / RowRepeat / PlainRows / Round / RowReference / RowDefinition

Connective = ("then" / "and" / "now" / "you can" / "either" / "loosely") WordEnd [ ,]*

// What ends a row whose last line has no full stop.
StatementStart
  = Connective|..4| (BindOff / PatternSummary / RowRepeat / PlainRows / Round / RowHeader)

// Bind-off

BindOff = RowHeader? (("bind" / "cast") [ \n-]* "off" / "bo") WordEnd !(" "? Integer) BindOffManner*
  { return {kind: 'bindOff'}; }

BindOffManner
  = " " ("all" / "the" / "remaining" / "loosely" / "knitwise" / "purlwise" / "in pattern" / Integer / StitchWord) WordEnd

// Rows

Round = (("rounds" / "round" / "rnds" / "rnd") [ .]* Integer [^\n]* / JoinInRound) { return {kind: 'round'}; }

// Some patterns still number "rows" after this.
JoinInRound = (Marker Joiner)? "join" (!"round" [^\n.])|..40| "round" SentenceRest

RowDefinition = header:RowHeader terms:(AsTheyAppear / SingleLetterRow / RowTerms) trailer:RowTrailer
  { return {kind: 'rowDefinition', ...header, terms, ...trailer}; }

RowReference
  = header:RowHeader (((RepeatVerb / "work" / "the same" / "same" / "as" / "like" / "for") WordEnd _)+ / !LineStart &RowWord)
    source:RowSource
    extent:(_ @RowExtent)? trailer:RowTrailer
    { return {kind: 'rowReference', ...header, source, extent, ...trailer}; }

PlainRows
  = ("work" / KnitOrPurl) count:PlainRowCount " " ("in " / "of ")? fabric:PlainFabric
    { return {kind: 'plainRows', count, ...fabric}; }
  / ("work" / "knit") " " "in "? fabric:PlainFabric count:PlainRowCount { return {kind: 'plainRows', count, ...fabric}; }
  / operation:KnitOrPurl count:PlainRowCount (" plain" / " even" / " straight")?
    { return {kind: 'plainRows', count, operations: [operation]}; }

PlainRowCount = _ ("for" _)? @(Count / "a " { return 1; }) _ (("more" / RowAdjective) _)? RowWord !([ .#]* Count)

PlainFabric
  = "garter" (" " StitchWord)? { return {operations: ['k']}; }
  / (("stockinette" / "stocking") (" " StitchWord)? / "st" [ -]? "st" WordEnd)
    first:([ ,]* ("starting" / "beginning" / "beg") " with " "a "? @KnitOrPurl " row")?
    { return first ? {operations: first === 'k' ? ['k', 'p'] : ['p', 'k']} : {}; }

RowHeader = label:RowLabel remarks:HeaderRemark* !(" " ("is" / "are") " ") [ \n:.,=)-]*
  { return Object.assign(label, ...remarks); }

RowLabel
  = numbers:RowNumbers { return {numbers}; }
  / number:LineNumber { return {numbers: [{first: number, last: number}]}; }
  / rule:RowRule &(" "? [:(-]) { return {numbers: [], ...rule}; }
  / side:Side &(": " (Stitch / [*([])) { return {numbers: [], side, rule: {step: 2}}; }
  / "next" _ rowCount:Count _ RowWord &(" "? [:(.-]) { return {numbers: [], rowCount}; }
  / (RowAdjective _)|1..3| RowWord &(" "? [:(.-] / " " Stitch) { return {numbers: []}; }
  / ("decrease" / "increase") " as follows" { return {numbers: []}; }

LineNumber = LineStart @Integer &([.:)] " "? (Stitch / [*([]))

RowNumbers
  = (RowAdjective _)? (RowWord / "r") [ \n.#]* @NumberRange|1..40, ListSeparator (!LineStart RowWord _)?|
  / @OrdinalRange|1..12, ListSeparator| _ RowWord

// "Row 6 - row 8" is a range, but "Row 8 - row 6" refers back.
NumberRange = first:Count last:(RangeSeparator @(Count / (RowWord _ / "r") @number:Count &{ return number > first; }))? !(_ Times)
  { return {first, last: last ?? first}; }

OrdinalRange = first:Ordinal last:(RangeSeparator @Ordinal)? { return {first, last: last ?? first}; }

RangeSeparator = _ ("-" / "to" / "through" / "thru") _

ListSeparator = _ ("," _ ("and" / "&")? / "and" / [&+/]) _

HeaderRemark
  = [ :.,)-]* [([] remarks:(_ @Remark [ ,;-]*)+ [)\]] { return Object.assign({}, ...remarks); }
  / [ \n,:]* ("and" / "&") _ @RowRule
  / [ :,-]* side:Side { return {side}; }
  / ","? " unless " ("otherwise " ("stated" / "noted") / ("stated" / "noted") " otherwise") { return {}; }

Remark
  = (("and" / "&") _)? @RowRule
  / ("on " The?)? side:Side { return {side}; }
  / (RowAdjective / RowWord) { return {}; }

// "all even rows", "every alternate row", "all other wrong-side rows", "every row".
RowRule = qualifiers:(@RowQualifier _)|1..6| RowWord {
  const {side, ...rule} = Object.assign({step: 1}, ...qualifiers);
  return side ? {side, rule} : {rule};
}

RowQualifier
  = ("all" / "every" / "each" / "the" / "following" / "foll" / "subsequent") WordEnd { return {}; }
  / ("other" / "alternate" / "alt" "."?) WordEnd { return {step: 2}; }
  / parity:Parity { return {step: 2, parity}; }
  / "("? side:Side ")"? { return {step: 2, side}; }

Parity = word:("even" / "odd") ([ \n-] "numbered")? WordEnd { return word === 'odd' ? 1 : 0; }

RowAdjective
  = ("next" / "last" / "final" / "set" [ -]? "up" / "foundation" / "preparation" / "increase" / "inc" / "decrease"
    / "dec" / "eyelet" / "lace" / "border" / "pattern") WordEnd

Side
  = ("rs" "f"? / "right" [ \n-] "side") WordEnd " facing"? { return 'right'; }
  / ("ws" "f"? / "wrong" [ \n-] "side") WordEnd " facing"? { return 'wrong'; }

RowTrailer = parts:([ \n.,;:=-]* @TrailerPart)* { return Object.assign({}, ...parts); }

TrailerPart
  = ("and" _)? "turn" (" the"? " work")? WordEnd !([ ,;]* Stitch) { return {}; }
  / [([] _ parts:(@CountRemark [ ,;-]*)+ "."? [)\]] { return Object.assign({}, ...parts); }
  / [([] _ statedCount:Integer _ [)\]] { return {statedCount}; }
  / [([] "this is the "? side:Side [)\]] { return {side}; }
  / CountRemark

CountRemark
  = Integer _ StitchWord _ ("inc" / "dec") [a-z']* { return {}; }
  / statedCount:Integer _ StitchWord CountSuffix* { return {statedCount}; }

CountSuffix
  = _ ("remaining" / "remains" / "remain" / "rem" / "that" / "are" / "left" / "in" / "total" / "on" / "the" / "your"
    / "needle" "s"?) WordEnd

// Repeats of whole rows

RowRepeat = repeat:RowRepeatPhrase trailer:RowTrailer { return {kind: 'rowRepeat', ...repeat, ...trailer}; }

RowRepeatPhrase
  = verb:$RowRepeatVerb _ source:RowSource extent:([ \n,]* @RowExtent)?
    { return {source, extent: extent ?? {kind: 'indefinite'}, isVerbWork: verb === 'work' || verb === 'knit'}; }
  // "Repeat them until the scarf is long enough".
  / &{ return hasRows; } RepeatVerb " " (!IndefiniteExtent !Stitch ([a-z]+ / Integer) " ")|..4| !FillExtent IndefiniteExtent ClauseRest
    { return {source: {lastRowCount: null}, extent: {kind: 'indefinite'}}; }
  // The second half of "Repeat rows 1-4 twice more, then row 1 again".
  / !LineStart source:RowSource " " extent:(CountedExtent / Again) { return {source, extent}; }

RowRepeatVerb = RepeatVerb / "work" / "knit" &(" " RowWord " " Integer) / ("continue" / "keep") (" repeating" / " working" / " to repeat")?

Again = "again" { return {kind: 'total', count: 2}; }

PatternSummary = source:(RowSource / LastRows) _ ("form" / "make" / "complete" / "set" / "create") ClauseRest
  { return {kind: 'rowRepeat', source, extent: {kind: 'indefinite'}}; }

RowSource
  = The? numbers:RowNumbers !(HeaderRemark* ":") " above"? { return {numbers}; }
  / (("these" / "this" / "the" / "last" / "previous" / "above") WordEnd _)|1..3|
    @(LastRows / (RowAdjective _)? "row" WordEnd { return {lastRowCount: 1}; } / "rows" { return {lastRowCount: null}; })

LastRows = lastRowCount:Count [ \n-]* "pattern "? RowWord (" pattern" / " repeat" / " sequence")? { return {lastRowCount}; }

RowExtent
  = (("increasing" / "decreasing") (_ ("each" / "every") _ "row")? [ \n,]*)? "until" _
    UntilFiller*
    stitchCount:Count _ StitchWord CountSuffix* { return {kind: 'untilStitchCount', stitchCount}; }
  / (CountedExtent ","? " or ")? IndefiniteExtent !("ern" ","? " " CountedExtent) ClauseRest { return {kind: 'indefinite'}; }
  / ("for " (The? "pattern" ","? " ")?)? @CountedExtent
  / Again

IndefiniteExtent
  = ("for" / "to" / "until" / "till" / "as") WordEnd (!IndefiniteWord [^.0-9])|..40| IndefiniteWord
  / ("until" / "till") WordEnd !((!CountedUnit SentenceCharacter)|..60| CountedUnit)
  / "for " [0-9./]+ " "? ("cm" / "in" / ["\u201d])
  / "throughout"

IndefiniteWord = "patt" / "desired" / "required" / "needed" / "measures" / "length" / "long" / "like" / "wish" / "want"

CountedUnit = Count _ (StitchWord / RowWord / "rep")

ClauseRest = (!(","? " and"? " then ") SentenceCharacter)*
