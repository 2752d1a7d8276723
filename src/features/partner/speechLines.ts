import type { Stage } from '@/domain/partner';

type Lines = readonly [string, ...string[]];

const AWAKE_LINES: Record<Stage, Lines> = {
  egg: ['Tap, tap. Hello out there!', 'It’s cozy in here.', 'No hurry. I can wait.'],
  baby: ['Peep! You’re here!', 'I take tiny steps too.', 'I like you a lot.', 'Wobbling counts!'],
  child: [
    'I’m glad you came by.',
    'One small step is plenty.',
    'Resting counts too.',
    'I saved you the sunny spot.',
    'You and me, bit by bit.',
  ],
  adult: [
    'Always good to see you.',
    'Look how far we’ve come.',
    'A waddle still gets you there.',
    'Be gentle with yourself.',
    'Shall we have some tea?',
  ],
};

const ASLEEP_LINES: Lines = [
  'Zzz… you did enough today.',
  'Mm… it can wait till morning.',
  'Sweet dreams…',
];

/** Cycles through the lines, so that consecutive values of `lineIndex` never repeat one. */
export function getSpeechLine(stage: Stage, isAsleep: boolean, lineIndex: number): string {
  const lines = isAsleep ? ASLEEP_LINES : AWAKE_LINES[stage];
  return lines[lineIndex % lines.length] ?? lines[0];
}
