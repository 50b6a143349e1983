import {useEffect, useState} from 'react';
import type {Reading} from '@pattern/written/reading';
import {readPatternInSteps} from '@pattern/written/readPattern';
import type {PatternDraft} from '@storage/patternDraftsCollection';

/** The longest that reading keeps a touch waiting, apart from one sentence that takes longer. */
const TIME_SLICE_MS = 24;

export interface DraftReading {
  draft: PatternDraft;
  reading: Reading;
}

/** Reads `draft` in time slices. Until that ends, it returns the previous result, whose `draft` differs. */
export function useReading(draft: PatternDraft, isEnabled: boolean): DraftReading | null {
  const [result, setResult] = useState<DraftReading | null>(null);
  const shouldRead = isEnabled && result?.draft !== draft;

  useEffect(() => {
    if (!shouldRead) return;
    const steps = readPatternInSteps(draft.text, draft.answers);
    let timer = setTimeout(readSlice);

    function readSlice(): void {
      const deadline = performance.now() + TIME_SLICE_MS;
      let step = steps.next();
      while (!step.done && performance.now() < deadline) step = steps.next();
      if (step.done) setResult({draft, reading: step.value});
      else timer = setTimeout(readSlice);
    }

    return () => clearTimeout(timer);
  }, [draft, shouldRead]);

  return result;
}
