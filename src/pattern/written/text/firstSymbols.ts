interface Start {
  symbols: string[];
  canBeEmpty: boolean;
}

/** Returns the FIRST set of a phrase: the symbols with which a match can start. '_' stands for any token, or none. */
export function findFirstSymbols(symbols: readonly string[]): Set<string> {
  let index = 0;

  function readAlternatives(): Start {
    const result: Start = {symbols: [], canBeEmpty: false};
    do {
      let canBeEmpty = true;
      while (index < symbols.length && !'|)}'.includes(symbols[index])) {
        const item = readItem();
        if (canBeEmpty) result.symbols.push(...item.symbols);
        canBeEmpty &&= item.canBeEmpty;
      }
      result.canBeEmpty ||= canBeEmpty;
    } while (symbols[index++] === '|');
    return result;
  }

  function readItem(): Start {
    const symbol = symbols[index++];
    const item =
      symbol.endsWith('(') || symbol === '{' ? readAlternatives() : {symbols: [symbol], canBeEmpty: false};
    const quantifier = /^[?*+]$/.test(symbols[index]) ? symbols[index++] : '+';
    return symbol === '!('
      ? {symbols: [], canBeEmpty: true}
      : {...item, canBeEmpty: item.canBeEmpty || quantifier !== '+'};
  }

  const start = readAlternatives();
  return new Set(start.canBeEmpty ? ['_'] : start.symbols);
}
