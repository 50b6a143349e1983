// The statements of an English written pattern. The input is the lower-case output of
// normalizeText; syntax.ts declares the result types. Run `npm run grammar` after a change.

Pattern = Gap @(BelowProblemLimit @LocatedStatement Gap)|..{ return options.statementLimit; }| .*

BelowProblemLimit = &{ return invalidRowCount < options.problemLimit; }

Gap = [ \n.,;:!-]*

LocatedStatement = statement:Statement { return {...statement, range: range()}; }

Statement
  = GlossaryEntry [^\n]* { return {kind: 'prose', isInstruction: false}; }
  / Connective|..4| @Instruction
  / CastOn
  / Prose

Instruction = BindOff / PatternSummary / RowRepeat / PlainRows / Round / RowReference / RowDefinition

Connective = ("then" / "and" / "now" / "you can" / "either" / "loosely") WordEnd [ ,]*

// What ends a row whose last line has no full stop.
StatementStart
  = Connective|..4| (BindOff / PatternSummary / RowRepeat / PlainRows / Round / RowHeader)

// Cast-on and bind-off

CastOn
  = (!CastOnVerb [^\n.])|..80| CastOnVerb [ :]* ("a total of" _)? count:Count !SizeOptions (_ StitchWord)?
    !(" "? ("+" / "plus")) { return {kind: 'castOn', count}; }

CastOnVerb = WordStart ("cast" [ \n-]* "on" / "c/o" / "co") WordEnd

SizeOptions = " "? [([/,-] " "? Integer !(" "? [a-z+] !"ts" !"titch")

BindOff = RowHeader? (("bind" / "cast") [ \n-]* "off" / "bo") WordEnd !(" "? Integer) BindOffManner*
  { return {kind: 'bindOff'}; }

BindOffManner
  = " " ("all" / "the" / "remaining" / "loosely" / "knitwise" / "purlwise" / "in pattern" / Integer / StitchWord) WordEnd

// Rows

Round = ("rounds" / "round" / "rnds" / "rnd") [ .]* Integer [^\n]* { return {kind: 'round'}; }

RowDefinition = header:RowHeader terms:(AsTheyAppear / SingleLetterRow / RowTerms) trailer:RowTrailer
  { return {kind: 'rowDefinition', ...header, terms, ...trailer}; }

RowReference
  = header:RowHeader ((RepeatVerb / "work" / "same" / "as" / "like" / "for") WordEnd _)+ source:RowSource
    extent:(_ @RowExtent)? trailer:RowTrailer
    { return {kind: 'rowReference', ...header, source, extent, ...trailer}; }

PlainRows
  = operation:KnitOrPurl _ ("for" _)? count:(Count / "a " { return 1; }) _ ("more" _)? RowWord !([ .#]* Count)
    { return {kind: 'plainRows', operation, count}; }

RowHeader = label:RowLabel remarks:HeaderRemark* [ \n:.,=)-]* { return Object.assign(label, ...remarks); }

RowLabel
  = numbers:RowNumbers { return {numbers}; }
  / number:LineNumber { return {numbers: [{first: number, last: number}]}; }
  / rule:RowRule &(" "? [:(-]) { return {numbers: [], ...rule}; }
  / "next" _ rowCount:Count _ RowWord &(" "? [:(.-]) { return {numbers: [], rowCount}; }
  / (RowAdjective _)|1..3| RowWord &(" "? [:(.-] / " " Stitch) { return {numbers: []}; }
  / ("decrease" / "increase") " as follows" { return {numbers: []}; }

LineNumber = LineStart @Integer &([.:)] " "? (Stitch / [*([]))

RowNumbers
  = (RowWord / "r") [ \n.#]* @NumberRange|1..40, ListSeparator (!LineStart RowWord _)?|
  / @OrdinalRange|1..12, ListSeparator| _ RowWord

NumberRange = first:Count last:(RangeSeparator (RowWord _ / "r")? @Count)? !(_ Times) { return {first, last: last ?? first}; }

OrdinalRange = first:Ordinal last:(RangeSeparator @Ordinal)? { return {first, last: last ?? first}; }

RangeSeparator = _ ("-" / "to" / "through" / "thru") _

ListSeparator = _ ("," _ ("and" / "&")? / "and" / [&+/]) _

HeaderRemark
  = [ :.,-]* [([] remarks:(_ @Remark [ ,;-]*)+ [)\]] { return Object.assign({}, ...remarks); }
  / [ \n,]* ("and" / "&") _ @RowRule
  / [ :,-]* side:Side { return {side}; }

Remark
  = (("and" / "&") _)? @RowRule
  / side:Side { return {side}; }
  / (RowAdjective / RowWord) { return {}; }

// "all even rows", "every alternate row", "all other wrong-side rows", "every row".
RowRule = qualifiers:(@RowQualifier _)|1..6| RowWord {
  const {side, ...rule} = Object.assign({step: 1}, ...qualifiers);
  return side ? {side, rule} : {rule};
}

RowQualifier
  = ("all" / "every" / "each" / "the" / "following" / "foll" / "subsequent") WordEnd { return {}; }
  / ("other" / "alternate" / "alt" "."?) WordEnd { return {step: 2}; }
  / word:("even" / "odd") ([ \n-] "numbered")? WordEnd { return {step: 2, parity: word === 'odd' ? 1 : 0}; }
  / "("? side:Side ")"? { return {step: 2, side}; }

RowAdjective
  = ("next" / "last" / "final" / "set" [ -]? "up" / "foundation" / "preparation" / "increase" / "inc" / "decrease"
    / "dec" / "eyelet" / "lace" / "pattern") WordEnd

Side
  = ("rs" / "right" [ \n-] "side") WordEnd " facing"? { return 'right'; }
  / ("ws" / "wrong" [ \n-] "side") WordEnd " facing"? { return 'wrong'; }

RowTrailer = parts:([ \n.,;:=-]* @TrailerPart)* { return Object.assign({}, ...parts); }

TrailerPart
  = ("and" _)? "turn" (" the"? " work")? WordEnd !([ ,;]* Stitch) { return {}; }
  / [([] _ parts:(@CountRemark [ ,;-]*)+ "."? [)\]] { return Object.assign({}, ...parts); }
  / [([] _ statedCount:Integer _ [)\]] { return {statedCount}; }
  / [([] side:Side [)\]] { return {side}; }
  / CountRemark

CountRemark
  = Integer _ StitchWord _ ("inc" / "dec") [a-z']* { return {}; }
  / statedCount:Integer _ StitchWord CountSuffix* { return {statedCount}; }

CountSuffix
  = _ ("remaining" / "remains" / "remain" / "rem" / "that" / "are" / "left" / "in" / "total" / "on" / "the" / "your"
    / "needle" "s"?) WordEnd

// Repeats of whole rows

RowRepeat = (RepeatVerb / "work") _ source:RowSource extent:([ \n,]* @RowExtent)? trailer:RowTrailer
  { return {kind: 'rowRepeat', source, extent: extent ?? {kind: 'indefinite'}, ...trailer}; }

PatternSummary = source:(RowSource / LastRows) _ ("form" / "make" / "complete" / "set") SentenceRest
  { return {kind: 'rowRepeat', source, extent: {kind: 'indefinite'}}; }

RowSource
  = The? numbers:RowNumbers !(HeaderRemark* ":") { return {numbers}; }
  / (("these" / "this" / "the" / "last" / "previous" / "above") WordEnd _)|1..3|
    @(LastRows / (RowAdjective _)? "row" WordEnd { return {lastRowCount: 1}; } / "rows" { return {lastRowCount: null}; })

LastRows = lastRowCount:Count _ RowWord { return {lastRowCount}; }

RowExtent
  = (("increasing" / "decreasing") (_ ("each" / "every") _ "row")? [ \n,]*)? "until" _
    UntilFiller*
    stitchCount:Count _ StitchWord CountSuffix* { return {kind: 'untilStitchCount', stitchCount}; }
  / CountedExtent
  / IndefiniteExtent SentenceRest { return {kind: 'indefinite'}; }

IndefiniteExtent
  = ("for" / "to" / "until" / "till" / "as") WordEnd (!IndefiniteWord [^.0-9])|..40| IndefiniteWord
  / "throughout"

IndefiniteWord = "patt" / "desired" / "required" / "needed" / "measures" / "length" / "long"

// Other text

GlossaryEntry
  = LineStart !RowHeader !CastOnVerb [a-z] [a-z0-9]|..7| " "? ("=" / [:-] " " !("psso" / RepeatVerb _ "from")) " "? [a-z]|3..|
  / LineStart ("k knit" / "p purl" / "yo yarn" / !"slip" Decrease " " ("slip" / "knit" / "purl")) WordEnd

Prose = isInstruction:(&InstructionCue { return true; })? . SentenceRest
  { return {kind: 'prose', isInstruction: isInstruction ?? false}; }

InstructionCue
  = Connective|..4| (Stitch / RepeatVerb / RowWord / CastOnVerb / "until" / "bind" / "bo " / [*[] / Count _ (Times / "more")
    / ("work" / "continue" / "cont") WordEnd !((" in pattern")? " " IndefiniteExtent)
    / ("slip" / "sl" / "turn" / "pick" / "end" "ing"? / "but" / "except") WordEnd
    / ("increase" / "inc" / "decrease" / "dec" / "for") " " Count)
  / (!CountedWork ([a-z]+ / [0-9]+ / [^\n.]))* CountedWork

CountedWork = [kpm] [0-9] / "twice" / Integer " " ("more" / Times / RowWord) / RowWord " " Integer

SentenceRest = ([^\n.] / "." [^ \n])*
