import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { matchSpokenAnswer } from './spokenAnswer';

const PACK_DIRECTORY = path.join(__dirname, '../../server/emcee_server/games/packs/host_trivia');
const OPTIONS = ['Neil Armstrong', 'Pelé', 'Clownfish', 'Soybeans'];

describe('matchSpokenAnswer', () => {
  it.each([
    ['B', 1],
    ['bee', 1],
    ['Be.', 1],
    ['the second one', 1],
    ['B, B!', 1],
    ['I think it’s C', 2],
    ['option a', 0],
    ['number three', 2],
    ['the last one, please', 3],
    ['4th', 3],
  ])('understands the label in %p', (transcript, expectedIndex) => {
    expect(matchSpokenAnswer(transcript, OPTIONS)).toBe(expectedIndex);
  });

  it.each([
    ['NEIL ARMSTRONG', 0],
    ['armstrong', 0],
    ['pele', 1],
    ['it must be PELÉ', 1],
    ['a clown fish', 2],
    ['soy bean', 3],
  ])('understands the option’s own words in %p', (transcript, expectedIndex) => {
    expect(matchSpokenAnswer(transcript, OPTIONS)).toBe(expectedIndex);
  });

  it.each(['', 'let me see', 'wait a second', 'I have no idea', 'a dog', 'A or B', '你好'])(
    'finds no answer in %p',
    (transcript) => {
      expect(matchSpokenAnswer(transcript, OPTIONS)).toBeNull();
    },
  );

  it('takes the last option of a player who corrects themselves', () => {
    expect(matchSpokenAnswer('Pelé, no wait, Armstrong', OPTIONS)).toBe(0);
  });

  it('ignores a word that two options share', () => {
    expect(matchSpokenAnswer('Michael', ['Michael Jackson', 'Michael Collins'])).toBeNull();
  });

  it('prefers an option named like a label to the label', () => {
    expect(matchSpokenAnswer('bee', ['Ant', 'Moth', 'Bee', 'Fly'])).toBe(2);
  });

  it.each(readdirSync(PACK_DIRECTORY))('tells apart the options of each question in %s', (name) => {
    const questions: { answer: string; wrongAnswers: string[] }[] = JSON.parse(
      readFileSync(path.join(PACK_DIRECTORY, name), 'utf8'),
    );

    for (const { answer, wrongAnswers } of questions) {
      const options = [answer, ...wrongAnswers];
      const matches = options.map((option) => options[matchSpokenAnswer(option, options) ?? -1]);
      expect(matches).toEqual(options);
    }
  });
});
