// Numbers, shared words and boundaries.

{{
  const CARDINAL_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve'];
  const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];
}}

Count = Integer / word:Word &{ return CARDINAL_WORDS.includes(word); } { return CARDINAL_WORDS.indexOf(word) + 1; }

Ordinal
  = @Integer ("st" / "nd" / "rd" / "th" / [o\u00b0]) WordEnd
  / @Integer "." &"row"
  / word:Word &{ return ORDINAL_WORDS.includes(word); } { return ORDINAL_WORDS.indexOf(word) + 1; }

Integer = digits:$([1-9] [0-9]|..8|) ![0-9] { return Number(digits); }

Word = $[a-z]|1..12|

The = "the" _

UntilFiller
  = ("there" / "the" / "are" / "is" / "you" "'ve"? / "have" / "reach" "ed"? / "get" / "to" / "within" / "only" / "just" / "a total of")
    WordEnd _

RowWord = "row" "s"? WordEnd

StitchWord = ("stitches" / "stitch" / "st(s)" / "sts" / "st") WordEnd

RepeatVerb = ("repeat" / "rep" / "rpt") WordEnd ("." &" ")?

Times = ("times" / "time" / "x" !(" "? [0-9])) WordEnd

// "x" may follow a word directly, as in "k2togx3".
WordEnd = ![a-wyz] !("x" ![0-9])

WordStart = start:Offset !{ return /[a-z]/.test(input.charAt(start - 1)); }

LineStart = start:Offset &{ return start === 0 || input[start - 1] === '\n'; }

SentenceStart = start:Offset &{ return input.slice(start - 2, start) === '. '; }

Offset = "" { return offset(); }

_ = [ \n]*
