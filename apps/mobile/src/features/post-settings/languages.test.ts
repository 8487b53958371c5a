import { LANGUAGES, searchLanguages } from './languages';

describe('LANGUAGES', () => {
  it('has at least 30 languages with distinct tags', () => {
    const tags = LANGUAGES.map(({ tag }) => tag);

    expect(tags.length).toBeGreaterThanOrEqual(30);
    expect([...new Set(tags)]).toEqual(tags);
  });
});

describe('searchLanguages', () => {
  it.each([
    ['portu', ['pt-BR', 'pt-PT']],
    ['tieng viet', ['vi']],
    ['日本', ['ja']],
    ['РУС', ['ru']],
  ])('finds %j as %j', (query, tags) => {
    expect(searchLanguages(LANGUAGES, query).map(({ tag }) => tag)).toEqual(tags);
  });
});
