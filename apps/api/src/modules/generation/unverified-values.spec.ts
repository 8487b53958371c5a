import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findUnverifiedValues } from './unverified-values.js';

describe('findUnverifiedValues', () => {
  it.each([
    ['Output rose 40%', 'Fewer meetings helped us ship', ['40%']],
    ['We saved $1,200.50, or 3 days', 'We saved a lot', ['$1,200.50', '3']],
    ['We raised $2M', 'We raised a round', ['$2M']],
    ['400 users, yes 400', 'We have 40 users', ['400']],
    ['40 users', 'We have 140 users', ['40']],
    ['Churn was 60%', 'Churn was six percent', ['60%']],
    ['10x faster', 'Much faster', ['10']],
    ['売上が４０％増えた', '売上が増えた', ['４０％']],
    ['زاد الإنتاج ٤٠٪', 'زاد الإنتاج', ['٤٠٪']],
    ['Book at https://cal.com/ana/30min.', 'Book a call', ['https://cal.com/ana/30min']],
    ['See acme.com/pricing', 'See acme.com', ['acme.com/pricing']],
    ['Thanks @sarah_k!', 'Thanks to Sarah K', ['@sarah_k']],
    ['Write to jobs@acme.com', 'Write to us', ['jobs@acme.com']],
  ])('flags values of %j for the source %j', (body, sourceText, expected) => {
    expect(findUnverifiedValues(body, sourceText)).toEqual(expected);
  });

  it.each([
    ['1,200', '1200'],
    ['1200', '1.200'],
    ['12 000 €', '12000 euros'],
    ['$5.00', '5 dollars'],
    ['9:00', 'at 9'],
    ['$1.5k', '1,500 dollars'],
    ['2,000,000', '2 million'],
    ['In 2024 300 people came', '300 people came in 2024'],
    ['٤٠٪', '40 percent'],
    ['40%', '४० प्रतिशत'],
  ])('accepts %j for the digits %j', (body, sourceText) => {
    expect(findUnverifiedValues(body, sourceText)).toEqual([]);
  });

  it.each([
    ['6%', 'six percent'],
    ['45', 'Forty-five'],
    ['1,200', 'twelve hundred'],
    ['2,305', 'two thousand three hundred and five'],
    ['$100k', 'a hundred thousand dollars'],
    ['3.5', 'three point five'],
    ['20.25', 'twenty point two five'],
    ['0.5%', 'point five percent'],
    ['2.5 years', 'two and a half years'],
    ['$1.2M', 'one point two million'],
    ['$500k', 'half a million'],
    ['2024', 'twenty twenty-four'],
    ['$9.99', 'nine ninety-nine'],
    ['20 to 30', 'twenty, thirty people'],
    ['3rd, 6th and 20th', 'third, sixth and twentieth'],
    ['2x', 'we doubled it'],
  ])('accepts %j for the words %j', (body, sourceText) => {
    expect(findUnverifiedValues(body, sourceText)).toEqual([]);
  });

  it.each([
    ['https://www.Acme.com/jobs/', 'acme.com/jobs'],
    ['acme.com/jobs', 'go to acme dot com slash jobs'],
    ['@sarah_k', 'she is at Sarah underscore K'],
    ['jobs@acme.com', 'jobs at acme dot com'],
  ])('accepts the address %j for %j', (body, sourceText) => {
    expect(findUnverifiedValues(body, sourceText)).toEqual([]);
  });

  it.each([
    '1. Ask\n2) Listen\n3/ Ship',
    'Step 1: Ask\nStep 2: Ship',
    '1️⃣ Ask\n2️⃣ Ship',
    '✅ 1. Ask\n✅ 2. Ship',
    '2 habits:\n• Ask\n• Ship',
    'Our #1 B2B goal for Q3',
    'We use Node.js, e.g. for builds',
  ])('finds no claim in %j', (body) => {
    expect(findUnverifiedValues(body, 'Ask and ship')).toEqual([]);
  });

  it('flags nothing in a post that repeats its source', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom(
        '7',
        '250',
        '3.5',
        '1,200',
        '12 000',
        '$2M',
        '40%',
        '9:00',
        '9:30',
        '24/7',
        '٤٠',
      ),
      fc.constantFrom('v2.5', 'GPT-5.2', 'Q3', '#1', '1.', 'Step', 'million', '\n'),
      fc.constantFrom('acme.com/2024', '@ana_99', 'jobs@acme.com'),
    );
    const property = fc.property(fc.array(wordArbitrary), (words) => {
      expect(findUnverifiedValues(words.join(' '), words.join(' '))).toEqual([]);
    });

    return fc.assert(property, { seed: 20_270_109, numRuns: 500 });
  });
});
