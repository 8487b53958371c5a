import { findKeywordError, mergeKeywords, toRequestProfile } from './writing-profile.model';

describe('toRequestProfile', () => {
  const blankProfile = {
    keywords: [],
    samplePosts: ['', ' \n', ''],
    guidelines: ' ',
    spokenLanguage: 'de',
  };

  it('is undefined when every field is blank', () => {
    expect(toRequestProfile(blankProfile)).toBeUndefined();
  });

  it('leaves out unused sample slots', () => {
    const profile = toRequestProfile({ ...blankProfile, samplePosts: ['', 'Mine', ' '] });

    expect(profile).toEqual({ keywords: [], samplePosts: ['Mine'], guidelines: '' });
  });
});

describe('mergeKeywords', () => {
  it.each([
    [' Ada   Lovelace , C++,, ', ['Ada Lovelace', 'C++']],
    ['ARR\r\nMRR\n', ['ARR', 'MRR']],
    ['東京、大阪，北京', ['東京', '大阪', '北京']],
    ['دبي، عمان', ['دبي', 'عمان']],
    ['  ', []],
  ])('splits %j into %j', (input, keywords) => {
    expect(mergeKeywords([], input)).toEqual(keywords);
  });

  it('replaces a term that differs only in case, at the same index', () => {
    expect(mergeKeywords(['iphone', 'ARR'], 'iPhone')).toEqual(['iPhone', 'ARR']);
  });
});

describe('findKeywordError', () => {
  it.each([
    [50, 60, null],
    [51, 60, 'too-many'],
    [1, 61, 'too-long'],
  ])('for %i terms of %i characters is %s', (count, length, error) => {
    expect(findKeywordError(Array.from({ length: count }, () => 'a'.repeat(length)))).toBe(error);
  });
});
