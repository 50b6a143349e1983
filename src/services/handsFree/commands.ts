import type {Language} from '@constants/languages';

const COMMANDS = ['next', 'back', 'again'] as const;

export type HandsFreeCommand = (typeof COMMANDS)[number];

/** Page-turner pedals are keyboards that send one of these pairs. */
export const COMMANDS_BY_KEY: Partial<Record<string, HandsFreeCommand>> = {
  ArrowRight: 'next',
  ArrowDown: 'next',
  PageDown: 'next',
  Space: 'next',
  ArrowLeft: 'back',
  ArrowUp: 'back',
  PageUp: 'back',
};

/** The first phrase of each command is the one that the screens suggest. */
export const COMMAND_PHRASES: Record<Language, Record<HandsFreeCommand, string[]>> = {
  en: {
    next: ['next', 'next row', 'next round', 'next step'],
    back: ['back', 'go back', 'previous'],
    again: ['again', 'repeat'],
  },
  es: {
    next: ['siguiente', 'adelante'],
    back: ['atrás', 'anterior'],
    again: ['otra vez', 'repite', 'repetir', 'de nuevo'],
  },
  ja: {
    next: ['次へ', '次', 'つぎ', 'つぎへ'],
    back: ['戻る', 'もどる', '戻って', '前へ'],
    again: ['もう一度', 'もう1度', 'もういちど', 'もう一回', 'もう1回'],
  },
  ko: {
    next: ['다음', '다음 단'],
    back: ['이전', '뒤로'],
    again: ['다시', '한 번 더'],
  },
  'zh-Hans': {
    next: ['下一个', '下一行', '下一圈', '下一步'],
    back: ['上一个', '上一行', '上一圈', '上一步', '返回'],
    again: ['再来一次', '再一次', '重复'],
  },
};

/** The whole transcript must be a phrase, so conversation that only contains "next" counts nothing. */
export function findSpokenCommand(transcript: string, language: Language): HandsFreeCommand | undefined {
  const spokenText = normalizePhrase(transcript);
  return COMMANDS.find(command =>
    COMMAND_PHRASES[language][command].some(phrase => normalizePhrase(phrase) === spokenText),
  );
}

function normalizePhrase(text: string): string {
  return text.toLowerCase().replace(/[\s.,!?¡¿。、，！？]/g, '');
}
