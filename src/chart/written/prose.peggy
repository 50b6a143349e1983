// The text around the rows: cast-on, stitch multiple, sides, glossary and remarks.

// Cast-on and stitch multiple

CastOn
  = CastOnVerb [ :]* (("a total of" / "count of") _)? count:Count !SizeOptions (_ StitchWord)? !(","? " "? Plus)
    { return {kind: 'castOn', count}; }

// "With 4 mm needles," before "cast on 20".
CastOnPrefix = !("("? "if ") (!CastOn SentenceCharacter)|1..80| &CastOn { return {kind: 'prose', role: 'remark'}; }

CastOnVerb = &"c" WordStart ("cast" "ed"? [ \n-]* "on" / "c/o" / "co") WordEnd

SizeOptions = " "? ([([/,-] / "or " / "to ") " "? Integer !(" "? [a-z+] !"ts" !"titch")

StitchMultiple
  = ("mult" ("iples" / "iple" / ".")? (" of" / ":")? / "divisible by") " " repeatCount:Count !SizeOptions (_ StitchWord)?
    edgeCounts:(","? " "? "("? Plus " "? "an "? (EdgeWord " ")? @Count (" " EdgeWord)? (","? _ StitchWord)?)*
    !([ ,(]* (Plus (" "? Count / (!EdgeWord [^\n.])|..20| EdgeWord) / "minus" / "less" / ("on " / "at ")? "each"))
    { return {repeatCount, edgeCount: edgeCounts.reduce((sum, count) => sum + count, 0)}; }
  / word:("even" / "odd" / "uneven") " number of " StitchWord !(","? " " Plus " " Count)
    { return {repeatCount: 2, edgeCount: word === 'even' ? 0 : 1}; }
  / ("even" / "odd") " or " "an "? ("even" / "odd") { return {repeatCount: 1, edgeCount: 0}; }

Plus = "+" / "plus" / "and" &(" " Count)

EdgeWord = ("extra" / "additional" / "more" / "edge" / "border" / "selvedge" / "selvage") "s"? WordEnd

MultipleSentence
  = "("? ((CastOnVerb / ("worked" / "work" / "over" / "in" / "on" / "any" / "an" / "a") WordEnd) [ :]*)*
    multiple:StitchMultiple ")"? ":"? &(SentenceEnd / InlineRow / ","? " " Connective PlainRows)
    { return {kind: 'prose', role: 'multiple', multiple}; }

// Sides

// "Row 2 is the right side", "Odd rows are WS rows", "Begin with a wrong-side row".
SideNote = ("note" (": " / " that "))? note:SideAssignment (" " RowWord)? (" of " The? ("work" / "fabric" / "pattern"))?
  ("/" Word)? &([,;] " "? !Stitch / SentenceEnd)
  { return {kind: 'sideNote', rightSideParity: note.side === 'right' ? note.parity : 1 - note.parity}; }

SideAssignment
  = (The / "all ")? parity:(@Parity _ RowWord / number:("row " @Count / @Ordinal " row") { return number % 2; })
    _ ("=" / "is" / "are" / "create" / "form") _ (The / "a ")? side:Side { return {parity, side}; }
  / ("begin" / "start") " " ("on" / "with") " " (The / "a ")? "1st "? side:Side { return {parity: 1, side}; }

// Other text

GlossaryEntry
  = LineStart !RowHeader !CastOnVerb !SectionLabel !AdviceStart [a-z] [a-z0-9]|..7| "(s)"? " "?
    ("=" / [:-] " " !("psso" / RepeatVerb _ "from")) " "? !StitchMultiple [a-z]|3..|
  / LineStart ("k knit" / "p purl" / "yo yarn" / "rep repeat" / "sl slip" / !"slip" Decrease " " ("slip" / "knit" / "purl")) WordEnd
  / LineStart [*()[\]] [*()[\] .-]* "="

// "Border:" before "knit 4 rows".
SectionLabel = LineStart !RemarkStart Word|1..3, " "| ":" &(" " (PlainRows / RowRepeat / CastOn))
  { return {kind: 'prose', role: 'remark'}; }

Prose = role:ProseRole multiple:((!StitchMultiple SentenceCharacter)|..120| @StitchMultiple / . { return undefined; }) SentenceRest
  { return {kind: 'prose', role, multiple}; }

ProseRole
  = &(AdviceStart !((!StitchNotation SentenceToken)* StitchNotation)) { return 'remark'; }
  / &("end with a " Side " row" SentenceEnd) { return 'remark'; }
  / &InstructionCue { return 'instruction'; }
  / &(RemarkStart !((!("knit" / "purl") SentenceToken)* ("knit" / "purl"))) { return 'remark'; }
  / "" { return 'unknown'; }

// Optional or personal: "If you prefer, stop after row 6", "I worked 5 more repeats".
AdviceStart = "("? ("if" / "i" / "when using" / "you " ("can" / "could" / "may" / "might") / "tip" / "note:" / "for " ("a" / "my")) WordEnd

RemarkStart
  = AdviceStart
  / "("? Connective? ("you" / "it" / "this" / "that" / "there" / "note" / "notice" / "remember" / "make sure") WordEnd
  / Connective? ("begin" / "start") " " The? "pattern"

InstructionCue
  = Connective|..4| (Stitch / RepeatVerb / RowWord / CastOnVerb / "until" / "bind" / "bo " / [*[] / Count _ (Times / "more")
    / ("work" / "continue" / "cont") WordEnd !((" in pattern")? " " IndefiniteExtent)
    / ("slip" / "sl" / "turn" / "pick" / "end" "ing"? / "but" / "except") WordEnd
    / ("increase" / "inc" / "decrease" / "dec" / "for") " " Count)
  / (!CountedWork SentenceToken)* CountedWork

CountedWork = StitchNotation / "twice" / Integer " " ("more" / Times / RowWord) / RowWord " " Integer

StitchNotation = [kpm] [0-9]

// Sentences

SentenceRest = SentenceCharacter*

SentenceToken = [a-z]+ / [0-9]+ / !InlineRow [^\n.]

SentenceCharacter = [^\n. ] / "." ("e." / "g." / [^ \n]) / !InlineRow " "

SentenceEnd = " "? ([\n.!] / !.)

// Text copied from a web page may lose its line breaks: "Multiple of 4 Row 1: k2, p2".
InlineRow = " " &[r1-9] &(RowNumbers (HeaderRemark / " "? ":")) RowHeader (Stitch / [*([])
